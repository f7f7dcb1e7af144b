import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import useViewport from '../../hooks/patterns/useViewport';
import AppText from '../common/AppText';

export default function EditorHint({ editor }) {
  const { t } = useTranslation();
  const viewport = useViewport(editor);
  return (
    <AppText variant="caption" color={COLORS.secondaryText} style={styles.hint}>
      {t(viewport?.isScrollable ? 'patterns.editor.scrollHint' : 'patterns.editor.drawHint')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' }
});
