import { SPORTS } from '../../../constants/sports';
import { getMaxSetCount } from '../sets';

function describeTennisFormat(t, format) {
  const { setsToWin, gamesPerSet, tiebreakAt, noAd, finalSet } = format;
  const isOneSet = setsToWin === 1;
  if (isOneSet && finalSet === 'matchTiebreak') return t('scoreboard.rules.tiebreakOnly');
  const isShort = gamesPerSet < SPORTS.tennis.presets.standard.gamesPerSet;
  const hasTiebreak = !isOneSet || finalSet !== 'advantage';
  return [
    t(`scoreboard.rules.${isShort ? 'shortSets' : 'sets'}`, {
      count: getMaxSetCount(format),
      gamesPerSet
    }),
    hasTiebreak && t('scoreboard.rules.tiebreakAt', { tiebreakAt }),
    noAd && t('scoreboard.rules.noAd'),
    finalSet !== 'tiebreak7' && t(`scoreboard.rules.finalSet.${finalSet}`)
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the rules in one line: 'Best of 3 sets, tiebreak at 6–6'. */
export function describeFormat(t, sport, format) {
  if (sport === 'tennis') return describeTennisFormat(t, format);
  return t(`scoreboard.rules.${sport}`, format);
}
