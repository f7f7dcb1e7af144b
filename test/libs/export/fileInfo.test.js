import { createFileName, describeFileSize } from '../../../libs/export/fileInfo';

test.each([
  ['Go team', 'Dotglow-Go-team.gif'],
  ['Mum’s crème café', 'Dotglow-Mums-creme-cafe.gif'],
  ['../50% off: 24/7?#', 'Dotglow-50-off-24-7.gif'],
  ['❤️ 加油', 'Dotglow.gif'],
  ['A'.repeat(300), `Dotglow-${'A'.repeat(40)}.gif`]
])('gives the sign %j a safe file name', (signName, expectedName) => {
  expect(createFileName(signName, 'gif')).toBe(expectedName);
});

test.each([
  [300, 1, 'kilobytes'],
  [999000, 999, 'kilobytes'],
  [999600, 1, 'megabytes'],
  [12340000, 12.3, 'megabytes']
])('describes %i bytes as %d %s', (byteCount, value, unit) => {
  expect(describeFileSize(byteCount)).toEqual({ value, unit });
});
