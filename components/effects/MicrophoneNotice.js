import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useWindowLayout from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

/** The height of the sliders that this notice replaces, so that the grid does not resize. */
const SLIDERS_HEIGHT = 194;
/** In a shorter window a notice of SLIDERS_HEIGHT would hide part of the grid. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export default function MicrophoneNotice() {
  const { t } = useTranslation();
  const isTallWindow = useWindowLayout().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Card accessible role="alert" style={[styles.card, isTallWindow && styles.tallCard]}>
      <View style={styles.titleRow}>
        <Icon name="microphone-off" size={26} color={COLORS.warning} />
        <AppText variant="header">{t('effects.microphoneDenied.title')}</AppText>
      </View>
      <AppText
        variant={isTallWindow ? 'body' : 'caption'}
        color={COLORS.secondaryText}
        style={styles.message}
      >
        {t('effects.microphoneDenied.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm
  },
  tallCard: { minHeight: SLIDERS_HEIGHT },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm
  },
  message: { textAlign: 'center' }
});
