import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { renderThumbnail } from '../../hooks/effects/effectShader';
import useStillImage from '../../hooks/panel/useStillImage';
import useMeasuredSize from '../../hooks/useMeasuredSize';
import StillImage from '../panel/StillImage';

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
