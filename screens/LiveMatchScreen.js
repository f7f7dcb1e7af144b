import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../components/common/Screen';
import Sheet from '../components/common/Sheet';
import ClockForm from '../components/scoreboard/live/ClockForm';
import LiveBoard from '../components/scoreboard/live/LiveBoard';
import LiveHeader from '../components/scoreboard/live/LiveHeader';
import MatchMenu from '../components/scoreboard/live/MatchMenu';
import { ROUTES } from '../constants/routes';
import useMatchControls from '../hooks/scoreboard/useMatchControls';
import useKeepAwakeSetting from '../hooks/useKeepAwakeSetting';
import { useMatchStore } from '../stores/matchStore';

/** Subscribes to no score, so that a point re-renders the board and not the header. */
export default function LiveMatchScreen({ navigation }) {
  const { t } = useTranslation();
  const matchId = useMatchStore(({ match }) => match.id);
  const isFinished = useMatchStore(({ match }) => match.status === 'finished');
  const controls = useMatchControls();
  const isFocused = useIsFocused();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isClockSheetVisible, setIsClockSheetVisible] = useState(false);
  const openClockSheet = () => setIsClockSheetVisible(true);
  useKeepAwakeSetting();

  useEffect(() => {
    if (isFocused && isFinished) {
      navigation.replace(ROUTES.matchSummary, { matchId, hasJustFinished: true });
    }
  }, [isFinished, isFocused, matchId, navigation]);

  function correctClock(readingMs) {
    setIsClockSheetVisible(false);
    controls.dispatchAction({ type: 'setClock', value: readingMs });
  }

  return (
    <Screen header={<LiveHeader onOpenMenu={() => setIsMenuVisible(true)} />}>
      <LiveBoard controls={controls} onCorrectClock={openClockSheet} />
      <MatchMenu
        controls={controls}
        isVisible={isMenuVisible}
        onCorrectClock={openClockSheet}
        onClose={() => setIsMenuVisible(false)}
      />
      <Sheet
        isVisible={isClockSheetVisible}
        title={t('scoreboard.clock.correct')}
        onClose={() => setIsClockSheetVisible(false)}
      >
        <ClockForm onSubmit={correctClock} />
      </Sheet>
    </Screen>
  );
}
