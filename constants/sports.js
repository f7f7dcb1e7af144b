import { MINUTE_MS } from './time';

export const TEAMS = ['A', 'B'];
export const MAX_TEAM_NAME_LENGTH = 20;
export const MAX_UNDO_COUNT = 50;
export const MAX_SCORE = 999;

export const DEFAULT_TEAM_COLORS = { A: '#38C6FF', B: '#FFB020' };
/** The colour of the serve and winner icons. */
export const INDICATOR_COLOR = '#D9F943';
/** The opacity of a team's colour as the background of text in that colour. */
export const TEAM_TINT_OPACITY = 0.12;

/** The values that the setup screen offers for each part of a tennis format. */
export const TENNIS_FORMAT_OPTIONS = {
  setsToWin: [1, 2, 3],
  gamesPerSet: [6, 4],
  // By gamesPerSet.
  tiebreakAt: { 6: [6], 4: [4, 3] },
  finalSet: ['tiebreak7', 'tiebreak10', 'advantage', 'matchTiebreak']
};

const STANDARD_TENNIS = {
  setsToWin: 2,
  gamesPerSet: 6,
  tiebreakAt: 6,
  noAd: false,
  finalSet: 'tiebreak7'
};

/**
 * One row per sport, in display order. `family` selects the rules module, `scoreValues` are the
 * score buttons, `counters` the other per-team buttons, and `presets.standard` the default format.
 * In a rally sport, `servesPerTurn` is null when the winner of a rally serves, `serviceCourts` is
 * indexed by the parity of the server's points, and `changeEndsAt` applies to the final set.
 */
export const SPORTS = {
  tennis: {
    icon: 'tennis',
    serveIcon: 'tennis-ball',
    family: 'tennis',
    periodName: 'set',
    scoreValues: [1],
    counters: [],
    presets: {
      standard: STANDARD_TENNIS,
      club: { ...STANDARD_TENNIS, finalSet: 'matchTiebreak' },
      tourDoubles: { ...STANDARD_TENNIS, noAd: true, finalSet: 'matchTiebreak' },
      shortSets: { ...STANDARD_TENNIS, gamesPerSet: 4, tiebreakAt: 4 },
      oneSet: { ...STANDARD_TENNIS, setsToWin: 1 },
      grandSlam: { ...STANDARD_TENNIS, setsToWin: 3, finalSet: 'tiebreak10' }
    }
  },
  basketball: {
    icon: 'basketball',
    family: 'timed',
    periodName: 'quarter',
    scoreValues: [1, 2, 3],
    counters: ['foul', 'timeout'],
    clockType: 'countdown',
    presets: { standard: { periodCount: 4, periodMs: 12 * MINUTE_MS, overtimeMs: 5 * MINUTE_MS } }
  },
  soccer: {
    icon: 'soccer',
    family: 'timed',
    periodName: 'half',
    scoreValues: [1],
    counters: [],
    clockType: 'cumulative',
    presets: { standard: { periodCount: 2, periodMs: 45 * MINUTE_MS, overtimeMs: 0 } }
  },
  volleyball: {
    icon: 'volleyball',
    serveIcon: 'volleyball',
    family: 'rally',
    periodName: 'set',
    scoreValues: [1],
    counters: [],
    servesPerTurn: null,
    setWinnerServesFirst: false,
    changesEndsBeforeFinalSet: false,
    serviceCourts: null,
    presets: {
      standard: {
        setsToWin: 3,
        pointsPerSet: 25,
        finalSetPoints: 15,
        pointCap: null,
        changeEndsAt: 8
      }
    }
  },
  tableTennis: {
    icon: 'table-tennis',
    serveIcon: 'table-tennis',
    family: 'rally',
    periodName: 'game',
    scoreValues: [1],
    counters: [],
    servesPerTurn: 2,
    setWinnerServesFirst: false,
    changesEndsBeforeFinalSet: true,
    serviceCourts: null,
    presets: {
      standard: {
        setsToWin: 3,
        pointsPerSet: 11,
        finalSetPoints: 11,
        pointCap: null,
        changeEndsAt: 5
      }
    }
  },
  badminton: {
    icon: 'badminton',
    serveIcon: 'badminton',
    family: 'rally',
    periodName: 'game',
    scoreValues: [1],
    counters: [],
    servesPerTurn: null,
    setWinnerServesFirst: true,
    changesEndsBeforeFinalSet: true,
    serviceCourts: ['right', 'left'],
    presets: {
      standard: {
        setsToWin: 2,
        pointsPerSet: 21,
        finalSetPoints: 21,
        pointCap: 30,
        changeEndsAt: 11
      },
      shortGames: {
        setsToWin: 2,
        pointsPerSet: 15,
        finalSetPoints: 15,
        pointCap: 21,
        changeEndsAt: 8
      }
    }
  },
  general: {
    icon: 'counter',
    family: 'timed',
    periodName: null,
    scoreValues: [1, -1],
    counters: [],
    clockType: 'stopwatch',
    presets: { standard: { periodCount: 1, periodMs: 0, overtimeMs: 0, hasClock: false } }
  }
};

export const SPORT_IDS = Object.keys(SPORTS);
