import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

export default function CurrentPlanCard({ productType }) {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  return (
    <Card style={styles.card}>
      <Icon name="check-decagram" size={isTablet ? 72 : 32} color={COLORS.pro} />
      <AppText role="heading" variant={isTablet ? 'heading' : 'header'} style={styles.centered}>
        {t('pro.currentPlan', { name: t(`pro.products.${productType}.name`) })}
      </AppText>
      <AppText variant="caption" color={COLORS.secondaryText} style={styles.centered}>
        {t(`pro.products.${productType}.terms`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  centered: { textAlign: 'center' }
});
