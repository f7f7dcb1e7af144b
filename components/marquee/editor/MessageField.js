import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_CHARACTER_COUNT, MAX_LINE_COUNT } from '../../../constants/sign';
import { SPACING } from '../../../constants/theme';
import { isOverLimit } from '../../../libs/signs/signDraft';
import { useSignDraftStore } from '../../../stores/signDraftStore';
import TextButton from '../../common/TextButton';
import TextField from '../../common/TextField';

const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 11;

function describeLimit({ textError, lines, characterCount }) {
  return textError === 'tooManyLines'
    ? { limit: MAX_LINE_COUNT, excessCount: lines.length - MAX_LINE_COUNT }
    : { limit: MAX_CHARACTER_COUNT, excessCount: characterCount - MAX_CHARACTER_COUNT };
}

export default function MessageField() {
  const { t } = useTranslation();
  const draft = useSignDraftStore();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View style={styles.row}>
      <TextField
        label={t('marquee.editor.message')}
        placeholder={t('marquee.editor.placeholder')}
        value={draft.text}
        error={isOverLimit(draft) && t(`marquee.editor.${draft.textError}`, describeLimit(draft))}
        selection={draft.isSelectionControlled ? draft.selection : undefined}
        autoFocus={draft.signId === null}
        isPlain
        multiline
        onChangeText={draft.setText}
        onSelectionChange={(event) => draft.setSelection(event.nativeEvent.selection)}
        style={styles.field}
        inputStyle={styles.input}
      />
      {/* Return starts a new line, so the keyboard needs its own dismiss button. */}
      {isKeyboardVisible && <TextButton label={t('common.done')} onPress={Keyboard.dismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1, paddingHorizontal: SPACING.xs },
  input: {
    maxHeight: MAX_LINE_COUNT * LINE_HEIGHT + 2 * VERTICAL_PADDING,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top'
  }
});
