// A `setup` holds the choices on the setup screen. Names are kept as typed, so they can be invalid,
// and a `name` of null stands for the translated default.
import * as v from 'valibot';
import {
  DEFAULT_TEAM_COLORS,
  SPORT_IDS,
  MAX_TEAM_NAME_LENGTH,
  TEAMS
} from '../../constants/sports';
import { colorSchema } from '../schemas';
import { findNameError, normalizeName } from '../text/names';
import { resolveFormat } from './formats';
import { formatSchema } from './matchSchema';
import { getReadableColor } from './teamColor';
import { getTeam } from './teams';

const teamSchema = v.object({
  name: v.nullable(v.string()),
  color: colorSchema,
  players: v.strictTuple([v.string(), v.string()])
});

export const setupSchema = v.object({
  sport: v.picklist(SPORT_IDS),
  teamA: teamSchema,
  teamB: teamSchema,
  isDoubles: v.boolean(),
  firstServer: v.picklist(TEAMS),
  formats: v.record(v.picklist(SPORT_IDS), formatSchema),
  isSpeechOn: v.boolean()
});

export const DEFAULT_SETUP = {
  sport: 'tennis',
  teamA: { name: null, color: DEFAULT_TEAM_COLORS.A, players: ['', ''] },
  teamB: { name: null, color: DEFAULT_TEAM_COLORS.B, players: ['', ''] },
  isDoubles: false,
  firstServer: 'A',
  formats: {},
  isSpeechOn: false
};

export function hasPlayerNames(setup) {
  return setup.sport === 'tennis' && setup.isDoubles;
}

export function getSetupFormat({ sport, formats }) {
  return resolveFormat(sport, formats[sport] ?? {});
}

export function getSetupName(t, setup, team) {
  return getTeam(setup, team).name ?? t(`scoreboard.setup.defaultNames.${team}`);
}

/** Returns 'empty', 'tooLong', 'duplicate' (for team B only) or null. */
export function findTeamNameError(t, setup, team) {
  const [nameA, nameB] = TEAMS.map((id) => normalizeName(getSetupName(t, setup, id)).toLowerCase());
  const duplicateError = team === 'B' && nameA === nameB ? 'duplicate' : null;
  return findNameError(getSetupName(t, setup, team), MAX_TEAM_NAME_LENGTH) ?? duplicateError;
}

/** Returns 'tooLong' or null: a player's name is optional. */
export function findPlayerNameError(name) {
  const error = findNameError(name, MAX_TEAM_NAME_LENGTH);
  return error === 'empty' ? null : error;
}

export function isSetupValid(t, setup) {
  const players = hasPlayerNames(setup) ? [...setup.teamA.players, ...setup.teamB.players] : [];
  return (
    !TEAMS.some((team) => findTeamNameError(t, setup, team)) && !players.some(findPlayerNameError)
  );
}

/** Returns the options of createMatch, without `id`. */
export function getMatchOptions(t, setup) {
  const [teamA, teamB] = TEAMS.map((team) => ({
    name: getSetupName(t, setup, team),
    color: getReadableColor(getTeam(setup, team).color),
    players: hasPlayerNames(setup) ? getTeam(setup, team).players : undefined
  }));
  const { sport, firstServer } = setup;
  return { sport, teamA, teamB, firstServer, format: getSetupFormat(setup) };
}
