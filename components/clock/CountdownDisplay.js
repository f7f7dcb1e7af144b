import { useTranslation } from 'react-i18next';
import useCountdownActions from '../../hooks/clock/useCountdownActions';
import useCountdownStatus from '../../hooks/clock/useCountdownStatus';
import CountdownReadout from './CountdownReadout';
import FullScreenReadout from './FullScreenReadout';

export default function CountdownDisplay() {
  const { t } = useTranslation();
  const actions = useCountdownActions();
  const status = useCountdownStatus();
  // This view has no keypad, so Clear would leave nothing to start.
  const secondary =
    status === 'idle' ? { label: t('common.reset'), disabled: true } : actions.secondary;

  return (
    <FullScreenReadout actions={{ ...actions, secondary }} areControlsPinned={status !== 'running'}>
      <CountdownReadout />
    </FullScreenReadout>
  );
}
