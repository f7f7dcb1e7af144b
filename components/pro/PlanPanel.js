import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import ActionBar from '../common/ActionBar';
import TextButton from '../common/TextButton';

const LEGAL_LINKS = [
  { route: ROUTES.terms, labelKey: 'settings.terms.title' },
  { route: ROUTES.privacy, labelKey: 'settings.privacy.title' }
];

/** The part of the Pro screen that stays in view: `children`, a `button` and the legal links. */
export default function PlanPanel({ button, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <ActionBar hasDivider={false}>{button}</ActionBar>
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ route, labelKey }) => (
          <TextButton
            key={route}
            label={t(labelKey)}
            color={COLORS.secondaryText}
            textVariant="captionStrong"
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: SIZES.contentMaxWidth },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  // The links' touch targets replace ActionBar's bottom padding.
  links: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, marginTop: -SPACING.md }
});
