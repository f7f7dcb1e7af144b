import { ImageFormat, processUniforms, Skia } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { getColorChannels } from '../../libs/effects/colorScale';
import { STILL_FRAMES } from '../../libs/effects/frames';
import { getShaderSource } from '../../libs/effects/shaders';

/** In pixels. Bounds the time to render a thumbnail; a larger view scales it up. */
const MAX_THUMBNAIL_SIZE = 640;
const THUMBNAIL_QUALITY = 95;

const runtimeEffects = {};
let thumbnailSurface = null;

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

/** Returns the still frame of a preset as a data URI, for a view of `size` in points. */
export function renderThumbnail({ effect, color }, size) {
  const scale = Math.min(PixelRatio.get(), MAX_THUMBNAIL_SIZE / Math.max(size.width, size.height));
  const [width, height] = [size.width, size.height].map((length) =>
    Math.max(1, Math.round(length * scale))
  );

  thumbnailSurface ??= Skia.Surface.MakeOffscreen(MAX_THUMBNAIL_SIZE, MAX_THUMBNAIL_SIZE);
  const frame = STILL_FRAMES[effect];
  drawEffectFrame(thumbnailSurface.getCanvas(), { effect, color, frame, width, height });
  thumbnailSurface.flush();
  const image = thumbnailSurface.makeImageSnapshot({ x: 0, y: 0, width, height });
  const base64 = image.encodeToBase64(ImageFormat.JPEG, THUMBNAIL_QUALITY);
  image.dispose();
  return `data:image/jpeg;base64,${base64}`;
}
