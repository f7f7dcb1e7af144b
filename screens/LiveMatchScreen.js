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

export default function LiveMatchScreen({ navigation }) {
  const { t } = useTranslation();
  const match = useMatchStore((state) => state.match);
  const controls = useMatchControls();
  const isFocused = useIsFocused();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isClockSheetVisible, setIsClockSheetVisible] = useState(false);
  const openClockSheet = () => setIsClockSheetVisible(true);
  useKeepAwakeSetting();

  useEffect(() => {
    if (isFocused && match.status === 'finished') {
      navigation.replace(ROUTES.matchSummary, { matchId: match.id, hasJustFinished: true });
    }
  }, [isFocused, match.id, match.status, navigation]);

  function correctClock(readingMs) {
    setIsClockSheetVisible(false);
    controls.dispatchAction({ type: 'setClock', value: readingMs });
  }

  return (
    <Screen header={<LiveHeader match={match} onOpenMenu={() => setIsMenuVisible(true)} />}>
      <LiveBoard match={match} controls={controls} onCorrectClock={openClockSheet} />
      <MatchMenu
        match={match}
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
        <ClockForm match={match} onSubmit={correctClock} />
      </Sheet>
    </Screen>
  );
}
