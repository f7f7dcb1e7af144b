import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_SIGN_LIMIT } from '../../constants/pro';
import { SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import { useEntitlementStore } from '../../stores/entitlementStore';
import AppText from '../common/AppText';
import ScrollBody from '../common/ScrollBody';
import FeatureTable from './FeatureTable';
import ProBanner from './ProBanner';

// In a shorter window the table and the offers need all of the height.
const MIN_BANNER_WINDOW_HEIGHT = 740;

/** `feature` is the locked feature that the user tapped, if any. */
export default function ProBenefits({ feature }) {
  const { t } = useTranslation();
  const { height, isTablet } = useWindowLayout();
  const isPro = useEntitlementStore((state) => state.isPro);
  const headlineKey = isPro ? 'owned' : (feature ?? 'default');

  return (
    <View style={styles.container}>
      <ScrollBody contentStyle={styles.content}>
        {height >= MIN_BANNER_WINDOW_HEIGHT && (
          <>
            <ProBanner text={isPro ? t('pro.banner.owned') : t('pro.banner.free')} />
            <AppText variant={isTablet ? 'heading' : 'header'} style={styles.headline}>
              {t(`pro.headlines.${headlineKey}`, { limit: FREE_SIGN_LIMIT })}
            </AppText>
          </>
        )}
        <FeatureTable highlightedFeature={feature} />
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginBottom: SPACING.md },
  content: { gap: SPACING.md, paddingBottom: 0 },
  headline: { textAlign: 'center' }
});
