import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import Notice from '../common/Notice';

export default function FloatingMessage({ message: { message, type } }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Pressable onPress={() => hideMessage()} style={styles.container}>
      <Notice tone={type} message={message} style={styles.notice} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    padding: SPACING.sm
  },
  notice: { backgroundColor: COLORS.raised, boxShadow: `0 8px 24px ${COLORS.backdrop}` }
});
