import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import useSafeAreaPadding from '../../hooks/useSafeAreaPadding';
import StorageNotice from './StorageNotice';

/** The frame of every screen that is not full screen: safe areas, header and storage errors. */
export default function Screen({ header, children }) {
  const safeAreaPadding = useSafeAreaPadding();
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      <StorageNotice />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background }
});
