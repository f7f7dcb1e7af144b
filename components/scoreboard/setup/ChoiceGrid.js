import { StyleSheet } from 'react-native';
import { SIZES } from '../../../constants/theme';
import Grid from '../../common/Grid';
import OptionTile from '../../common/OptionTile';

/** A single choice among more `options` than fit in an OptionBar: `[{ value, label }]`. */
export default function ChoiceGrid({ label, options, value, columnCount, onChange }) {
  return (
    <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
      {options.map((option) => (
        <OptionTile
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
          style={styles.tile}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { minHeight: SIZES.touchTarget }
});
