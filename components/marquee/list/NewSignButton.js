import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import useSignCreation from '../../../hooks/marquee/useSignCreation';
import IconButton from '../../common/IconButton';

export const NEW_SIGN_BUTTON_SIZE = 56;

export default function NewSignButton() {
  const { t } = useTranslation();
  const { startNewSign } = useSignCreation();
  return (
    <IconButton
      icon="plus"
      label={t('marquee.newSign')}
      color={COLORS.textOnAccent}
      onPress={startNewSign}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: NEW_SIGN_BUTTON_SIZE,
    height: NEW_SIGN_BUTTON_SIZE,
    backgroundColor: COLORS.accent,
    boxShadow: `0 4px 16px ${COLORS.backdrop}`
  }
});
