import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

// The height of OfferPicker on a phone, so that the layout does not shift when the offers arrive.
const MIN_HEIGHT = 150;

export default function OffersPlaceholder({ hasFailed }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();

  if (!hasFailed) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden color={COLORS.accent} />
        <AppText color={COLORS.secondaryText}>{t('pro.loadingOffers')}</AppText>
      </Card>
    );
  }
  return (
    <Card accessible role="alert" style={styles.card}>
      <Icon name="cloud-off-outline" size={isTablet ? 56 : 28} color={COLORS.warning} />
      <AppText variant={isTablet ? 'heading' : 'bodyStrong'}>{t('pro.offersFailedTitle')}</AppText>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.message}>
        {t('pro.offersFailedMessage')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_HEIGHT
  },
  message: { textAlign: 'center' }
});
