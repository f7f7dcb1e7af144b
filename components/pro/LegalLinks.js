import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { COLORS, SPACING } from '../../constants/theme';
import TextButton from '../common/TextButton';

const LINKS = [
  { route: ROUTES.terms, labelKey: 'settings.terms.title' },
  { route: ROUTES.privacy, labelKey: 'settings.privacy.title' }
];

export default function LegalLinks({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.row, style]}>
      {LINKS.map(({ route, labelKey }) => (
        <TextButton
          key={route}
          label={t(labelKey)}
          color={COLORS.secondaryText}
          textVariant="captionStrong"
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm }
});
