import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import useStillImage from '../../hooks/panel/useStillImage';
import { renderPanelImage } from './panelImage';
import StillImage from './StillImage';

const SAMPLE = {
  frame: new Uint8Array(6).fill(255),
  columnCount: 3,
  rowCount: 2,
  width: 57,
  height: 38
};

/** A decorative still picture of 3×2 lit dots of `dotStyle`. */
export default function DotStyleImage({ dotStyle }) {
  // With every dot lit, the spill would show as a rectangle on the tile.
  const appearance = {
    dotStyle,
    colorMode: 'solid',
    color: COLORS.accent,
    bgColor: COLORS.surface,
    hasSpill: false
  };
  const uri = useStillImage(JSON.stringify(appearance), () => renderPanelImage(appearance, SAMPLE));

  return (
    <View aria-hidden style={styles.container}>
      <StillImage uri={uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SAMPLE.width, height: SAMPLE.height }
});
