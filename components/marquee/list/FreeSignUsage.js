import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_SIGN_LIMIT, PRO_FEATURES } from '../../../constants/pro';
import { ROUTES } from '../../../constants/routes';
import { COLORS } from '../../../constants/theme';
import useProGate from '../../../hooks/pro/useProGate';
import { useSignStore } from '../../../stores/signStore';
import AppText from '../../common/AppText';
import TextButton from '../../common/TextButton';

export default function FreeSignUsage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useProGate();
  const signCount = useSignStore((state) => state.signs.length);
  if (isPro) return null;

  const usageKey = signCount > FREE_SIGN_LIMIT ? 'overFreeLimit' : 'freeUsage';
  return (
    <View style={styles.row}>
      <AppText variant="caption" color={COLORS.secondaryText}>
        {t(`marquee.list.${usageKey}`, { signCount, limit: FREE_SIGN_LIMIT })}
      </AppText>
      <TextButton
        label={t('marquee.list.getUnlimited')}
        textVariant="captionStrong"
        onPress={() => navigation.navigate(ROUTES.pro, { feature: PRO_FEATURES.unlimitedSigns })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' }
});
