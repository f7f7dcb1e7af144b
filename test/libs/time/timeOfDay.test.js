import { formatTimeOfDay, getClockFace } from '../../../libs/time/timeOfDay';

function getLocalTimeMs(hours, minutes, seconds = 0) {
  return new Date(2027, 0, 9, hours, minutes, seconds).getTime();
}

test.each([
  [0, false, '12:00 AM'],
  [12, false, '12:00 PM'],
  [0, true, '00:00'],
  [13, true, '13:00']
])('formats hour %i with is24Hour %s as %s', (hours, is24Hour, expected) => {
  expect(formatTimeOfDay(getLocalTimeMs(hours, 0), is24Hour)).toBe(expected);
});

test('a 12-hour face leaves the leading digit unlit', () => {
  expect(getClockFace(getLocalTimeMs(21, 41, 7), false)).toEqual({
    digits: ' 9:41',
    seconds: '07',
    period: 'PM',
    date: 'Saturday 9 January'
  });
});

test('a 12-hour face shows midnight as 12:00 AM', () => {
  expect(getClockFace(getLocalTimeMs(0, 0), false)).toMatchObject({
    digits: '12:00',
    period: 'AM'
  });
});

test('a 24-hour face has a leading zero and no period', () => {
  expect(getClockFace(getLocalTimeMs(9, 5), true)).toMatchObject({ digits: '09:05', period: null });
});
