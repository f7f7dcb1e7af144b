import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import AppText from '../../common/AppText';
import ProBadge from '../../common/ProBadge';
import ScalePressable from '../../common/ScalePressable';
import SignImage from '../../panel/SignImage';

export default function TemplateCard({ template, isLocked, imageHeight, onPress }) {
  const { t } = useTranslation();
  const label = t(`marquee.templates.names.${template.id}`);
  return (
    <ScalePressable
      aria-label={isLocked ? t('common.proOption', { label }) : label}
      onPress={onPress}
      style={styles.card}
    >
      <SignImage sign={template.signDefaults} style={{ height: imageHeight }} />
      <View style={styles.footer}>
        <AppText variant="bodyStrong" style={styles.name}>
          {label}
        </AppText>
        {isLocked && <ProBadge />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md
  },
  name: { flex: 1 }
});
