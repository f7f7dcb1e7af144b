import { useTranslation } from 'react-i18next';
import { listGames } from '../../../libs/scoring/statistics';
import { sumPair } from '../../../libs/scoring/teams';
import { describePeriod } from '../../../libs/scoring/text/statusText';
import RowGroup from '../../common/RowGroup';
import Section from '../../common/Section';
import GameRow from './GameRow';

/** The completed games of a tennis match, or of its set `period`, grouped by set. */
export default function GameList({ match, period }) {
  const { t } = useTranslation();
  const games = listGames(match, period);
  const setNumbers = [...new Set(games.map((game) => game.setNumber))];

  return setNumbers.map((setNumber) => (
    <Section
      key={setNumber}
      label={t('scoreboard.statistics.games')}
      detail={describePeriod(t, match, setNumber)}
    >
      <RowGroup>
        {games
          .filter((game) => game.setNumber === setNumber)
          .map((game) => (
            <GameRow key={sumPair(game.games)} match={match} game={game} />
          ))}
      </RowGroup>
    </Section>
  ));
}
