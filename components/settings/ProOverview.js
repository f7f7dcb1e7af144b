import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useEntitlementStore } from '../../stores/entitlementStore';
import Button from '../common/Button';
import ProBenefits from '../pro/ProBenefits';

export default function ProOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useEntitlementStore((state) => state.isPro);

  return (
    <>
      <ProBenefits />
      <Button
        label={isPro ? t('settings.seeCurrentPlan') : t('settings.seePlans')}
        onPress={() => navigation.navigate(ROUTES.pro)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg }
});
