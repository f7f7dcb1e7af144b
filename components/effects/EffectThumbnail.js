import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import useStillImage from '../../hooks/panel/useStillImage';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import { STILL_FRAMES } from '../../libs/effects/frames';
import { renderDataUri } from '../panel/dataUri';
import StillImage from '../panel/StillImage';
import { drawEffectFrame } from './effectShader';

/** Returns the still frame of a preset as a data URI, for a view of `size` in points. */
function renderThumbnail({ effect, color }, size) {
  return renderDataUri(size, (canvas, pixelSize) =>
    drawEffectFrame(canvas, { effect, color, frame: STILL_FRAMES[effect], ...pixelSize })
  );
}

/** A decorative still picture of `preset` that takes the free space of its parent. */
export default function EffectThumbnail({ preset, style }) {
  const [size, handleLayout] = useMeasuredSize();
  const cacheKey = size && JSON.stringify([preset.effect, preset.color, size]);
  const uri = useStillImage(cacheKey, () => renderThumbnail(preset, size));

  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.thumbnail, style]}>
      <StillImage uri={uri} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: COLORS.panel
  }
});
