import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import useDigitColor from '../../hooks/clock/useDigitColor';
import useSafeAreaPadding from '../../hooks/useSafeAreaPadding';
import useShakeDetection from '../../hooks/useShakeDetection';
import { getNextPaletteColor } from '../../libs/color/colors';
import FullScreenControls from '../common/FullScreenControls';
import FullScreenShell from '../common/FullScreenShell';
import IconButton from '../common/IconButton';
import TimerButtons from './TimerButtons';

/** Shows a readout (`children`) full screen. `actions` are optional TimerButtons props. */
export default function FullScreenReadout({ actions, areControlsPinned, children }) {
  const { t } = useTranslation();
  const safeAreaPadding = useSafeAreaPadding();
  const [color, setColor] = useDigitColor();
  const selectNextColor = () => setColor(getNextPaletteColor(color));
  useShakeDetection(selectNextColor);

  // Keeps the readout's caption above the buttons.
  const paddingBottom = safeAreaPadding.paddingBottom + (actions ? SIZES.touchTarget : 0);

  return (
    <FullScreenShell>
      <View style={[styles.readout, safeAreaPadding, { paddingBottom }]}>{children}</View>
      <FullScreenControls isPinned={areControlsPinned}>
        <View style={styles.controls}>
          {actions && (
            <View style={styles.buttons}>
              <TimerButtons {...actions} />
            </View>
          )}
          <IconButton
            icon="palette-outline"
            label={t('clock.nextColor')}
            isFilled
            onPress={selectNextColor}
          />
        </View>
      </FullScreenControls>
    </FullScreenShell>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  buttons: { width: 232 }
});
