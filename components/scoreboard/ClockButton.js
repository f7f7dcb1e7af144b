import { useTranslation } from 'react-i18next';
import { COLORS, SIZES } from '../../constants/theme';
import useBoardScale from '../../hooks/scoreboard/useBoardScale';
import IconButton from '../common/IconButton';

/** Starts or pauses the match clock. */
export default function ClockButton({ match, controls }) {
  const { t } = useTranslation();
  const size = SIZES.buttonHeight * useBoardScale();
  const { clockRunning } = match;
  return (
    <IconButton
      icon={clockRunning ? 'pause' : 'play'}
      label={t(`scoreboard.clock.${clockRunning ? 'pause' : 'start'}`)}
      color={clockRunning ? COLORS.text : COLORS.textOnAccent}
      disabled={match.status === 'periodEnd'}
      onPress={() => controls.dispatchAction({ type: clockRunning ? 'pauseClock' : 'startClock' })}
      style={{
        width: size,
        height: size,
        backgroundColor: clockRunning ? COLORS.raised : COLORS.accent
      }}
    />
  );
}
