import { layoutReadout } from '../../../libs/time/readoutLayout';

test('a landscape box keeps the digits on one line', () => {
  expect(layoutReadout({ digits: '1:30:00' }, { width: 844, height: 390 }).lines).toEqual([
    '1:30:00'
  ]);
});

test('a portrait box stacks pairs of digits', () => {
  expect(layoutReadout({ digits: '1:30:00' }, { width: 390, height: 844 }).lines).toEqual([
    ' 1',
    '30',
    '00'
  ]);
});

test('a shallow box limits the digits by its height', () => {
  expect(layoutReadout({ digits: '05:00' }, { width: 1000, height: 100 }).digitSize).toBe(76);
});
