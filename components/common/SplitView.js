import { StyleSheet, View } from 'react-native';

/** Two columns side by side, for wide windows. `leftWeight` is relative to a right column of 1. */
export default function SplitView({ left, right, leftWeight = 1 }) {
  return (
    <View style={styles.row}>
      <View style={{ flex: leftWeight }}>{left}</View>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  right: { flex: 1 }
});
