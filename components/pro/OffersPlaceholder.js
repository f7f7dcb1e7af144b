import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import StatusCard from './StatusCard';

// The height of OfferPicker on a phone, so that the layout does not shift when the offers arrive.
const MIN_HEIGHT = 150;

export default function OffersPlaceholder({ hasFailed }) {
  const { t } = useTranslation();

  if (!hasFailed) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden color={COLORS.accent} />
        <AppText color={COLORS.secondaryText}>{t('pro.loadingOffers')}</AppText>
      </Card>
    );
  }
  return (
    <StatusCard
      accessible
      role="alert"
      icon="cloud-off-outline"
      title={t('pro.offersFailedTitle')}
      message={t('pro.offersFailedMessage')}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_HEIGHT
  }
});
