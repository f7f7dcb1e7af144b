import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import ActionBar from '../common/ActionBar';
import LegalLinks from './LegalLinks';
import ProBenefits from './ProBenefits';

/** When height is short the benefits scroll, so that `children` and `button` stay in view. */
export default function ProLayout({ feature, notice, button, children }) {
  const { isLandscape } = useWindowLayout();
  return (
    <View style={isLandscape ? styles.landscapeBody : styles.portraitBody}>
      <View style={styles.column}>
        <ProBenefits feature={feature} />
        {isLandscape && notice}
      </View>
      <View style={isLandscape ? styles.column : styles.footer}>
        {!isLandscape && notice}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ActionBar hasDivider={false}>{button}</ActionBar>
        <LegalLinks style={styles.links} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  portraitBody: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  landscapeBody: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  footer: { flexShrink: 1 },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // The links' touch targets replace ActionBar's bottom padding.
  links: { marginTop: -SPACING.md }
});
