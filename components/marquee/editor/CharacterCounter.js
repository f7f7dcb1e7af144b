import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_CHARACTER_COUNT } from '../../../constants/sign';
import { COLORS } from '../../../constants/theme';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import AppText from '../../common/AppText';

export default function CharacterCounter() {
  const { t } = useTranslation();
  const characterCount = useSignDraftStore((state) => state.characterCount);
  const color = characterCount > MAX_CHARACTER_COUNT ? COLORS.danger : COLORS.secondaryText;
  return (
    <AppText variant="caption" color={color} style={styles.counter}>
      {t('marquee.editor.characterCount', { characterCount, limit: MAX_CHARACTER_COUNT })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] }
});
