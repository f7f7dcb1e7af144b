import { SPORTS } from '../../constants/sports';

/** The defaults follow the set length: sets to 4 get a tiebreak at 4-4, games to 15 a cap of 21. */
function getDefaultFormat(sport, { gamesPerSet, pointsPerSet }) {
  const { presets } = SPORTS[sport];
  if (gamesPerSet) return { ...presets.standard, tiebreakAt: gamesPerSet };
  const hasSameLength = (preset) => preset.pointsPerSet === pointsPerSet;
  return Object.values(presets).find(hasSameLength) ?? presets.standard;
}

/** Fills the fields missing from `partialFormat`, and drops those that `sport` does not have. */
export function resolveFormat(sport, partialFormat) {
  const defaults = getDefaultFormat(sport, partialFormat);
  const fields = Object.keys(SPORTS[sport].presets.standard);
  return Object.fromEntries(
    fields.map((field) => [field, partialFormat[field] ?? defaults[field]])
  );
}

/** Returns the key of the preset that equals `format`, or null for a custom format. */
export function findPresetId(sport, format) {
  const { presets } = SPORTS[sport];
  const equalsFormat = (presetId) =>
    Object.entries(presets[presetId]).every(([field, value]) => format[field] === value);
  return Object.keys(presets).find(equalsFormat) ?? null;
}
