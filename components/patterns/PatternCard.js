import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import PillButton from '../common/PillButton';
import ScalePressable from '../common/ScalePressable';
import PatternImage from './PatternImage';

export default function PatternCard({ pattern, onEdit, onInsert, onOpenMenu }) {
  const { t } = useTranslation();
  const { name, width, height } = pattern;
  return (
    <View style={styles.card}>
      <ScalePressable aria-label={t('patterns.library.editNamed', { name })} onPress={onEdit}>
        <PatternImage pattern={pattern} style={styles.image} />
      </ScalePressable>
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color={COLORS.secondaryText}>
            {t('patterns.dimensions', { width, height })}
          </AppText>
        </View>
        <PillButton
          label={t('patterns.library.insert')}
          aria-label={t('patterns.library.insertNamed', { name })}
          onPress={onInsert}
        />
        <IconButton
          icon="dots-horizontal"
          label={t('patterns.library.openMenu', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface
  },
  image: { width: '100%', aspectRatio: 3.2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs
  },
  text: { flex: 1 }
});
