import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEAMS } from '../../../constants/sports';
import useServices from '../../../hooks/useServices';
import { getSetupName } from '../../../libs/scoring/setup';
import { useMatchSetupStore } from '../../../stores/matchSetupStore';
import Row from '../../common/Row';
import ScalePressable from '../../common/ScalePressable';

/** Picks the first server at random. */
export default function CoinTossRow() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { setup, updateSetup } = useMatchSetupStore();
  const [winner, setWinner] = useState(null);

  function tossCoin() {
    const team = TEAMS[Math.floor(Math.random() * TEAMS.length)];
    haptics.playImpact();
    setWinner(team);
    updateSetup({ firstServer: team });
  }

  return (
    <ScalePressable onPress={tossCoin}>
      <Row
        icon="hand-coin-outline"
        label={t('scoreboard.setup.toss')}
        description={
          winner && t('scoreboard.setup.tossResult', { name: getSetupName(t, setup, winner) })
        }
      />
    </ScalePressable>
  );
}
