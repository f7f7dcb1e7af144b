import { Canvas, Fill, Shader } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { getColorChannels } from '../../libs/effects/colorScale';
import { STILL_FRAMES } from '../../libs/effects/frames';
import { getRuntimeEffect } from './effectShader';

const PAUSED_GAIN = 0.25;

/** Draws the shared `frame` with one shader, or a dim still frame while `isPaused`. */
export default function EffectCanvas({ effect, color, frame, isPaused, width, height }) {
  const stillFrame = STILL_FRAMES[effect];
  const tint = getColorChannels(color);

  const uniforms = useDerivedValue(() => ({
    ...(isPaused ? stillFrame : frame.get()),
    size: [width, height],
    tint,
    gain: isPaused ? PAUSED_GAIN : 1
  }));

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Fill>
        <Shader source={getRuntimeEffect(effect)} uniforms={uniforms} />
      </Fill>
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' }
});
