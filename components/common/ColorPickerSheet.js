import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import Button from './Button';
import ColorCodeField from './ColorCodeField';
import ColorWheel from './ColorWheel';
import PaletteSwatches from './PaletteSwatches';
import Sheet from './Sheet';

/** Swatches, a wheel and a code field. `onChange` receives each choice as upper-case #RRGGBB. */
export default function ColorPickerSheet({ isVisible, title, color, onChange, onClose }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={[styles.groups, isWide && styles.wideGroups]}>
        <ColorWheel color={color} onChange={onChange} />
        <View style={[styles.group, isWide && styles.fill]}>
          <PaletteSwatches label={title} color={color} onChange={onChange} />
          <View style={styles.codeRow}>
            <View style={[styles.sample, { backgroundColor: color }]} />
            <ColorCodeField color={color} onChange={onChange} style={styles.fill} />
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg },
  wideGroups: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  group: { gap: SPACING.lg },
  codeRow: { flexDirection: 'row', gap: SPACING.sm },
  sample: {
    width: SIZES.rowHeight,
    height: SIZES.rowHeight,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.tile
  },
  fill: { flex: 1 }
});
