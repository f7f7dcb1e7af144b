import { useTranslation } from 'react-i18next';
import useDurationText from '../../hooks/clock/useDurationText';
import useKeepAwakeSetting from '../../hooks/useKeepAwakeSetting';
import useServices from '../../hooks/useServices';
import { useTimerStore } from '../../stores/timerStore';
import LinkRow from '../common/LinkRow';
import Row from '../common/Row';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import NotificationNotice from './NotificationNotice';
import SegmentOptions from './SegmentOptions';

/** The length and alert of a countdown that has been started. */
export default function CountdownDetails() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const durationText = useDurationText(useTimerStore((state) => state.timer.countdownTotalMs));
  const isDenied = useTimerStore((state) => state.isNotificationAllowed === false);
  // While this is false, NotificationNotice leads to the setting.
  const hasOpenedExactAlarmSettings = useTimerStore(
    (state) => state.preferences.hasOpenedExactAlarmSettings
  );
  useKeepAwakeSetting();

  return (
    <SegmentOptions>
      <NotificationNotice />
      <Section label={t('clock.countdown.details')}>
        <RowGroup>
          <Row icon="timer-sand" label={t('clock.countdown.length')} description={durationText} />
          <Row
            icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
            label={t('clock.notification.label')}
            description={t(isDenied ? 'clock.notification.off' : 'clock.notification.on')}
          />
          {hasOpenedExactAlarmSettings && (
            <LinkRow
              icon="alarm"
              label={t('clock.notification.exactAlarms')}
              description={t('clock.notification.exactAlarmsDescription')}
              onPress={() => notifications.openExactAlarmSettings()}
            />
          )}
        </RowGroup>
      </Section>
    </SegmentOptions>
  );
}
