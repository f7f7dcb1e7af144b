import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ScrollBody from '../common/ScrollBody';

/** `name` is 'terms' or 'privacy'. */
export default function LegalDocument({ name }) {
  const { t } = useTranslation();
  const sections = t(`settings.${name}.sections`, { returnObjects: true });

  return (
    <ScrollBody contentStyle={styles.content}>
      <Card>
        <AppText variant="bodyStrong">{t(`settings.${name}.summary`)}</AppText>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="header">
            {heading}
          </AppText>
          <AppText color={COLORS.secondaryText}>{body}</AppText>
        </View>
      ))}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  section: { gap: SPACING.xs }
});
