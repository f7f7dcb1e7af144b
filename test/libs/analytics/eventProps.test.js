import { sanitizeEventProps } from '../../../libs/analytics/eventProps';

test('keeps numbers, booleans and enumerated strings', () => {
  expect(sanitizeEventProps({ format: 'gif', width: 480, transparent: false })).toEqual({
    format: 'gif',
    width: 480,
    transparent: false
  });
});

test.each([
  { text: 'MARRY ME' },
  { name: 'Shop window' },
  { lines: ['GO', 'TEAM'] },
  { teamA: { name: 'Lions' } },
  { format: { name: 'Lions' } }
])('drops %j', (props) => {
  expect(sanitizeEventProps(props)).toEqual({});
});
