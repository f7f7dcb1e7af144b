import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SIZES, SPACING } from '../../constants/theme';

/** A screen's scrolling column, which keeps the focused field and its error above the keyboard. */
export default function ScrollBody({ contentStyle, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SIZES.rowHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: SPACING.lg,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg
  }
});
