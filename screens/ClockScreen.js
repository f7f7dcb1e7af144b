import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ClockSegment from '../components/clock/ClockSegment';
import CountdownSegment from '../components/clock/CountdownSegment';
import SegmentPicker from '../components/clock/SegmentPicker';
import StopwatchSegment from '../components/clock/StopwatchSegment';
import commonStyles from '../components/common/commonStyles';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import TabHeader from '../components/common/TabHeader';
import { ROUTES } from '../constants/routes';
import useWindowLayout from '../hooks/useWindowLayout';
import { useTimerStore } from '../stores/timerStore';

const SEGMENT_COMPONENTS = {
  clock: ClockSegment,
  countdown: CountdownSegment,
  stopwatch: StopwatchSegment
};

export default function ClockScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const Segment = SEGMENT_COMPONENTS[useTimerStore((state) => state.preferences.segment)];

  const header = (
    <TabHeader title={t('clock.title')}>
      {isWide && <SegmentPicker style={styles.headerPicker} />}
      <IconButton
        icon="fullscreen"
        label={t('common.fullScreen.open')}
        isFilled
        onPress={() => navigation.navigate(ROUTES.clockDisplay)}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {!isWide && <SegmentPicker style={commonStyles.screenMargins} />}
      <Segment />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerPicker: { flex: 3, maxWidth: 400 }
});
