import { processUniforms, Skia } from '@shopify/react-native-skia';
import { getColorChannels } from '../../libs/effects/colorScale';
import { getShaderSource } from '../../libs/effects/shaders';

const runtimeEffects = {};

/** Returns the compiled shader of `effect`. */
export function getRuntimeEffect(effect) {
  runtimeEffects[effect] ??= Skia.RuntimeEffect.Make(getShaderSource(effect));
  return runtimeEffects[effect];
}

/** Draws `frame` at the origin of `canvas`, `width` × `height` pixels in size. */
export function drawEffectFrame(canvas, { effect, color, frame, width, height }) {
  const runtimeEffect = getRuntimeEffect(effect);
  const uniforms = { ...frame, size: [width, height], tint: getColorChannels(color), gain: 1 };
  const shader = runtimeEffect.makeShader(processUniforms(runtimeEffect, uniforms));
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  paint.dispose();
  shader.dispose();
}
