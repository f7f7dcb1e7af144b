import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { COUNTDOWN_PRESET_MINUTES } from '../../constants/clock';
import { SPACING } from '../../constants/theme';
import { MINUTE_MS } from '../../constants/time';
import useServices from '../../hooks/useServices';
import useWindowLayout from '../../hooks/useWindowLayout';
import { createEntry } from '../../libs/time/keypadEntry';
import { useTimerStore } from '../../stores/timerStore';
import Grid from '../common/Grid';
import PillButton from '../common/PillButton';
import KeypadKey from './KeypadKey';

const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'];
/** A portrait window shorter than this has room for two rows of keys, not four. */
const MIN_FULL_KEYPAD_WINDOW_HEIGHT = 760;

/** Sets the countdown's length with presets or keys. The first digit replaces the length shown. */
export default function CountdownKeypad() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { height, isWide } = useWindowLayout();
  const { setKeypadEntry, typeDigits, deleteLastDigit } = useTimerStore();
  const isCompact = !isWide && height < MIN_FULL_KEYPAD_WINDOW_HEIGHT;
  const gap = isCompact ? SPACING.xs : SPACING.sm;

  function handleKey(editEntry) {
    haptics.playSelection();
    editEntry();
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Grid columnCount={COUNTDOWN_PRESET_MINUTES.length} gap={gap}>
        {COUNTDOWN_PRESET_MINUTES.map((minutes) => (
          <PillButton
            key={minutes}
            label={t('clock.countdown.preset', { minutes })}
            onPress={() => handleKey(() => setKeypadEntry(createEntry(minutes * MINUTE_MS)))}
            style={styles.preset}
          />
        ))}
      </Grid>
      <Grid columnCount={isCompact ? 6 : 3} gap={gap}>
        {DIGIT_KEYS.map((digits) => (
          <KeypadKey
            key={digits}
            label={digits}
            onPress={() => handleKey(() => typeDigits(digits))}
          />
        ))}
        <KeypadKey
          icon="backspace-outline"
          label={t('clock.countdown.deleteDigit')}
          onPress={() => handleKey(deleteLastDigit)}
        />
      </Grid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  preset: { paddingHorizontal: 0 }
});
