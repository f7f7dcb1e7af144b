import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/theme';
import SheetPanel from './SheetPanel';

const ALL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * A bottom sheet, or a centred dialog on a tablet. `children` mount each time it opens.
 * `onClose` is the user's request to close it; `onDismiss` is Modal's iOS-only event.
 */
export default function Sheet({ isVisible, onClose, onDismiss, ...panelProps }) {
  return (
    <Modal
      aria-label={panelProps.title}
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ALL_ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <SafeAreaProvider style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel onClose={onClose} {...panelProps} />
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: COLORS.backdrop },
  container: { flex: 1 }
});
