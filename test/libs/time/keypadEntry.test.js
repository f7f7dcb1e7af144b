import {
  appendDigits,
  createEntry,
  deleteLastDigit,
  formatEntry,
  parseEntry
} from '../../../libs/time/keypadEntry';

test('digits shift in from the right', () => {
  expect(appendDigits('000013', '0')).toBe('000130');
});

test('a seventh digit is ignored', () => {
  expect(appendDigits('123456', '7')).toBe('123456');
});

test('a double zero adds one zero when only one fits', () => {
  expect(appendDigits('012345', '00')).toBe('123450');
});

test('deleting removes the last digit', () => {
  expect(deleteLastDigit('000130')).toBe('000013');
});

test.each([
  ['000090', 90000],
  ['009000', 5400000],
  ['235959', 86399000]
])('parses %s as %i ms', (entry, expected) => {
  expect(parseEntry(entry)).toBe(expected);
});

test('creates the entry for a duration', () => {
  expect(createEntry(5400000)).toBe('013000');
});

test('shows an entry as typed', () => {
  expect(formatEntry('009000')).toBe('00:90:00');
});
