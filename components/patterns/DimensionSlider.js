import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PATTERN_SIZE_LIMITS } from '../../constants/patterns';
import { SPACING } from '../../constants/theme';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import ValueSlider from '../common/ValueSlider';

/** A slider with step buttons for a grid's `dimension`: 'width' or 'height'. */
export default function DimensionSlider({ dimension, value, onChange }) {
  const { t } = useTranslation();
  const { minimum, maximum } = PATTERN_SIZE_LIMITS[dimension];
  const label = t(`patterns.size.${dimension}.label`);
  const valueText = t('patterns.size.value', { value });

  return (
    <Section label={label} detail={valueText}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t(`patterns.size.${dimension}.decrease`)}
          isFilled
          disabled={value === minimum}
          onPress={() => onChange(value - 1)}
        />
        <ValueSlider
          label={label}
          value={value}
          valueText={valueText}
          minimum={minimum}
          maximum={maximum}
          onChange={onChange}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={t(`patterns.size.${dimension}.increase`)}
          isFilled
          disabled={value === maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  slider: { flex: 1 }
});
