import useCountdownAlert from '../../hooks/clock/useCountdownAlert';
import useCountdownNotification from '../../hooks/clock/useCountdownNotification';
import useTimerCheckpoints from '../../hooks/clock/useTimerCheckpoints';
import useRecordingCleanup from '../../hooks/effects/useRecordingCleanup';
import useStaleExportCleanup from '../../hooks/export/useStaleExportCleanup';
import useIncomingLinks from '../../hooks/links/useIncomingLinks';
import useEntitlementSync from '../../hooks/pro/useEntitlementSync';
import useBuzzer from '../../hooks/scoreboard/useBuzzer';
import useLaunchEvent from '../../hooks/useLaunchEvent';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export default function BackgroundTasks() {
  useLaunchEvent();
  useRecordingCleanup();
  useStaleExportCleanup();
  useEntitlementSync();
  useBuzzer();
  useCountdownAlert();
  useCountdownNotification();
  useTimerCheckpoints();
  useIncomingLinks();
  return null;
}
