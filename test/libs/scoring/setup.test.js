import tinycolor from 'tinycolor2';
import i18n from '../../../i18n';
import { DEFAULT_SETUP, getMatchOptions, isSetupValid } from '../../../libs/scoring/setup';

const { t } = i18n;

function createSetup(teamChanges, changes) {
  return { ...DEFAULT_SETUP, teamA: { ...DEFAULT_SETUP.teamA, ...teamChanges }, ...changes };
}

test('counts an emoji as one character of a name', () => {
  expect(isSetupValid(t, createSetup({ name: '🎾'.repeat(20) }))).toBe(true);
});

test.each([
  ['rejects an over-long player name in doubles', true, false],
  ['ignores an over-long player name in singles', false, true]
])('%s', (_description, isDoubles, expected) => {
  expect(isSetupValid(t, createSetup({ players: ['x'.repeat(21), ''] }, { isDoubles }))).toBe(
    expected
  );
});

test.each(['#000000', '#000080', '#4B0000'])(
  'lightens %s until it is readable on black',
  (color) => {
    const { teamA } = getMatchOptions(t, createSetup({ color }));
    expect(tinycolor.readability(teamA.color, '#000000')).toBeGreaterThan(4.5);
  }
);

test('keeps a readable colour', () => {
  expect(getMatchOptions(t, createSetup({ color: '#FF3B30' })).teamA.color).toBe('#FF3B30');
});
