import { StyleSheet, View } from 'react-native';

/** The box of a panel: an image labelled with the text of `sign`, in its background colour. */
export default function PanelContainer({ sign, onLayout, style, children }) {
  return (
    <View
      accessible
      role="img"
      aria-label={sign.lines.join(' ')}
      onLayout={onLayout}
      style={[styles.container, { backgroundColor: sign.bgColor }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' }
});
