import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../constants/theme';
import FloatingMessage from './FloatingMessage';

const MESSAGE_DURATION_MS = 4000;

/** Shows each `showMessage({ message, type })` below the header; `type` is one of Notice's tones. */
export default function FlashMessageHost() {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{ top: insets.top + SIZES.rowHeight }}
      duration={MESSAGE_DURATION_MS}
      MessageComponent={FloatingMessage}
    />
  );
}
