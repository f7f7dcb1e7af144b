import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import Section from '../common/Section';

/** A slider (`children`) under its label and its value, or the reason why it is disabled. */
export default function SliderSection({ label, valueText, disabledReason, children }) {
  return (
    <Section
      label={label}
      detail={disabledReason ?? valueText}
      detailColor={disabledReason ? COLORS.secondaryText : COLORS.text}
    >
      <View style={styles.slider}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target already leaves a gap above its track.
  slider: { marginTop: -SPACING.sm }
});
