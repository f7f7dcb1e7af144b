import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Unlike React Native's own mock, calls `onDismiss` after closing on iOS, as the real one does. */
export default function MockModal({ visible, onDismiss, children, ...modalProps }) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    const hasClosed = wasVisible.current && !visible;
    wasVisible.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  }, [onDismiss, visible]);

  return (
    visible && (
      <View testID="modal" {...modalProps}>
        {children}
      </View>
    )
  );
}
