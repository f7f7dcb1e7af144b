import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import EffectThumbnail from './EffectThumbnail';

/** A tablet's larger picture and description of the selected effect. */
export default function EffectSummary({ preset }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <EffectThumbnail preset={preset} style={styles.thumbnail} />
      <AppText role="heading" variant="heading">
        {t(`effects.names.${preset.effect}`)}
      </AppText>
      <AppText color={COLORS.secondaryText}>{t(`effects.descriptions.${preset.effect}`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  thumbnail: { minHeight: 170, marginBottom: SPACING.sm }
});
