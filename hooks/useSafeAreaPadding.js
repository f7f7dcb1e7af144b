import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns a style that pads a view by the safe-area insets. */
export default function useSafeAreaPadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}
