import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { WATERMARK_COLORS } from '../../constants/export';
import { createWatermark, traceWatermarkText } from '../../libs/export/watermark';

/** Overlays its parent with the watermark of an export of `width` × `height` pixels, to scale. */
export default function Watermark({ width, height }) {
  const watermark = createWatermark({ width, height });

  return (
    <Svg testID="watermark" viewBox={`0 0 ${width} ${height}`} style={styles.overlay}>
      <Rect
        x={watermark.left}
        y={watermark.top}
        width={watermark.width}
        height={watermark.height}
        fill={`rgb(${WATERMARK_COLORS.plate})`}
      />
      <Path d={traceWatermarkText(watermark)} fill={`rgb(${WATERMARK_COLORS.text})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%' }
});
