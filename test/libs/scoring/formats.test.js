import { findPresetId, resolveFormat } from '../../../libs/scoring/formats';

test('a partial tennis format is filled with the defaults', () => {
  expect(resolveFormat('tennis', { noAd: true, finalSet: undefined })).toEqual({
    setsToWin: 2,
    gamesPerSet: 6,
    tiebreakAt: 6,
    noAd: true,
    finalSet: 'tiebreak7'
  });
});

test('badminton games to 15 default to a cap of 21', () => {
  expect(resolveFormat('badminton', { pointsPerSet: 15 })).toMatchObject({
    finalSetPoints: 15,
    pointCap: 21
  });
});

test('fields of another sport are dropped', () => {
  expect(resolveFormat('soccer', { gamesPerSet: 4 })).toEqual({
    periodCount: 2,
    periodMs: 2_700_000,
    overtimeMs: 0
  });
});

test.each([
  [{}, 'standard'],
  [{ finalSet: 'matchTiebreak' }, 'club'],
  [{ noAd: true }, null]
])('tennis format %j is the preset %s', (partialFormat, expected) => {
  expect(findPresetId('tennis', resolveFormat('tennis', partialFormat))).toBe(expected);
});
