import FlashMessage from 'react-native-flash-message';
import FloatingMessage from './FloatingMessage';

const MESSAGE_DURATION_MS = 4000;

/** Shows each `showMessage({ message, type })` call; `type` is one of Notice's tones. */
export default function FlashMessageHost() {
  return (
    <FlashMessage
      position="top"
      duration={MESSAGE_DURATION_MS}
      MessageComponent={FloatingMessage}
    />
  );
}
