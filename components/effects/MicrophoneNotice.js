import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** The height of the sliders that this notice replaces, so that the grid does not resize. */
const MIN_HEIGHT = 194;

export default function MicrophoneNotice() {
  const { t } = useTranslation();
  return (
    <Card accessible role="alert" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="microphone-off" size={26} color={COLORS.warning} />
        <AppText variant="header">{t('effects.microphoneDenied.title')}</AppText>
      </View>
      <AppText color={COLORS.secondaryText} style={styles.message}>
        {t('effects.microphoneDenied.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, minHeight: MIN_HEIGHT },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm
  },
  message: { textAlign: 'center' }
});
