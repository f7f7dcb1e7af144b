import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import useFullBrightness from '../../hooks/useFullBrightness';
import useKeepAwakeSetting from '../../hooks/useKeepAwakeSetting';

/** The frame of every full-screen view. The route's FULL_SCREEN_OPTIONS hide the system bars. */
export default function FullScreenShell({ style, children }) {
  const navigation = useNavigation();
  useFullBrightness();
  useKeepAwakeSetting();

  return (
    <View onAccessibilityEscape={() => navigation.goBack()} style={[styles.shell, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.panel }
});
