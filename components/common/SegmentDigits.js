import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { applyOpacity } from '../../libs/color/colors';
import { getSegmentLayers, measureSegmentText } from '../../libs/text/segmentText';

const MAX_GLOW_RADIUS = 24;

/** Seven-segment `text`, `size` points high. A space in `text` is an unlit digit. */
function SegmentDigits({ text, size, color, label = text.trim(), style }) {
  const { litText, unlitText } = getSegmentLayers(text);
  const width = measureSegmentText(text) * size;
  const glowRadius = Math.min(size / 6, MAX_GLOW_RADIUS);

  // Text clips its shadow to its own box, so each layer extends past the digits by `margin`.
  const margin = Math.ceil(glowRadius * 1.5);
  const layerStyle = {
    top: -margin,
    left: -margin,
    width: width + 2 * margin,
    paddingVertical: margin,
    paddingLeft: margin,
    color,
    fontSize: size,
    lineHeight: size
  };
  const glowStyle = { textShadowColor: applyOpacity(color, 0.55), textShadowRadius: glowRadius };

  return (
    <View accessible role="img" aria-label={label} style={[{ width, height: size }, style]}>
      <Text aria-hidden allowFontScaling={false} style={[styles.layer, layerStyle, styles.unlit]}>
        {unlitText}
      </Text>
      <Text aria-hidden allowFontScaling={false} style={[styles.layer, layerStyle, glowStyle]}>
        {litText}
      </Text>
    </View>
  );
}

export default memo(SegmentDigits);

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    fontFamily: FONTS.digits,
    includeFontPadding: false,
    pointerEvents: 'none',
    textShadowOffset: { width: 0, height: 0 }
  },
  unlit: { opacity: 0.09 }
});
