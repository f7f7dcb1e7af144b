import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useEntitlementStore } from '../../stores/entitlementStore';
import Button from '../common/Button';
import ProBenefits from '../pro/ProBenefits';

// Limits the growth of the table's rows in a tall pane.
const MAX_HEIGHT = 820;

export default function ProOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useEntitlementStore((state) => state.isPro);

  return (
    <View style={styles.container}>
      <ProBenefits isPro={isPro} />
      <Button
        label={isPro ? t('settings.seeCurrentPlan') : t('settings.seePlans')}
        onPress={() => navigation.navigate(ROUTES.pro)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, maxHeight: MAX_HEIGHT },
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg }
});
