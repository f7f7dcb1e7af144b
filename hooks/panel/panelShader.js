import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode
} from '@shopify/react-native-skia';
import { createDotSprite } from '../../libs/marquee/dotSprite';
import { createLruCache } from '../../libs/lruCache';
import { computePanelColors } from '../../libs/marquee/panelColors';
import { computeSpillMap, FULL_SPILL, UNLIT_SPILL_LOSS } from '../../libs/marquee/spill';

/** In pixels. A larger cell scales the sprite up, which bounds the time to create it. */
const MAX_SPRITE_SIZE = 96;
const MAX_CACHED_SPRITE_COUNT = 48;

const panelEffect = Skia.RuntimeEffect.Make(`
  uniform shader frame;        // One texel per dot; alpha is the brightness.
  uniform shader spillMap;     // One texel per cell corner.
  uniform shader sprite;       // Red is coverage, green is core, blue is bloom.
  uniform shader columnColors; // One texel per column.
  uniform float2 cellSize;
  uniform float spriteSize;
  uniform half3 backgroundColor;
  uniform half3 unlitColor;
  uniform half3 coreColor;
  uniform half spillOpacity;
  uniform half glow;

  half4 main(float2 point) {
    float2 position = point / cellSize;
    float2 cellCenter = floor(position) + 0.5;
    half brightness = frame.eval(cellCenter).a;
    half3 litColor = columnColors.eval(cellCenter).rgb;
    half3 maps = sprite.eval(fract(position) * spriteSize).rgb;
    half spill = spillMap.eval(position + 0.5).a;
    half spillWeight = smoothstep(0, ${FULL_SPILL}, spill) * (1 - ${UNLIT_SPILL_LOSS} * maps.r);

    half3 color = mix(backgroundColor, unlitColor, maps.r);
    color = mix(color, litColor, glow * spillOpacity * spillWeight);
    color = mix(color, litColor, glow * maps.b * brightness);
    color = mix(color, mix(litColor, coreColor, glow * maps.g), maps.r * brightness);
    return half4(color, 1);
  }
`);

const spriteCache = createLruCache(MAX_CACHED_SPRITE_COUNT);

function createImageShader(bytes, colorType, width, height) {
  'worklet';
  const data = Skia.Data.fromBytes(bytes);
  const imageInfo = { width, height, colorType, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(imageInfo, data, bytes.length / height);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None
  );
  image.dispose();
  data.dispose();
  return shader;
}

function createSpriteShader(dotStyle, size) {
  const { coverage, core, bloom, coreColor, spillOpacity } = createDotSprite(dotStyle, size);
  const bytes = new Uint8Array(size * size * 4).fill(255);
  for (let index = 0; index < coverage.length; index++) {
    bytes[index * 4] = coverage[index];
    bytes[index * 4 + 1] = core[index];
    bytes[index * 4 + 2] = bloom[index];
  }
  const shader = createImageShader(bytes, ColorType.RGBA_8888, size, size);
  return { shader, coreColor, spillOpacity };
}

/**
 * Prepares what `drawPanel` needs besides the frame. `appearance` is a Sign's dot style and colour
 * fields, and optionally `hasSpill`. `width` and `height` are in units of `pixelRatio` pixels.
 */
export function createPanelMaterial(
  appearance,
  { columnCount, rowCount, width, height, pixelRatio }
) {
  const { dotStyle, hasSpill = true } = appearance;
  const spriteSize = Math.min(MAX_SPRITE_SIZE, Math.ceil((width * pixelRatio) / columnCount));
  const sprite = spriteCache.getOrCreate(`${dotStyle} ${spriteSize}`, () =>
    createSpriteShader(dotStyle, spriteSize)
  );
  const colors = computePanelColors(appearance, columnCount);
  const colorBytes = Uint8Array.from(colors.columns.flatMap((channels) => [...channels, 255]));

  return {
    columnCount,
    rowCount,
    spriteShader: sprite.shader,
    colorShader: createImageShader(colorBytes, ColorType.RGBA_8888, columnCount, 1),
    // In the order of the shader's declarations.
    uniforms: [
      width / columnCount,
      height / rowCount,
      spriteSize,
      ...[...colors.background, ...colors.unlit, ...sprite.coreColor].map((value) => value / 255),
      hasSpill ? sprite.spillOpacity : 0,
      colors.glow
    ],
    bounds: { x: 0, y: 0, width, height }
  };
}

/** Draws `frame` with one draw call. The canvas keeps its own references to what it needs. */
export function drawPanel(canvas, material, frame) {
  'worklet';
  const { columnCount, rowCount } = material;
  const spillMap = computeSpillMap(frame, material);
  const frameShader = createImageShader(frame, ColorType.Alpha_8, columnCount, rowCount);
  const spillShader = createImageShader(spillMap, ColorType.Alpha_8, columnCount + 1, rowCount + 1);
  const shader = panelEffect.makeShaderWithChildren(material.uniforms, [
    frameShader,
    spillShader,
    material.spriteShader,
    material.colorShader
  ]);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(material.bounds, paint);
  paint.dispose();
  shader.dispose();
  spillShader.dispose();
  frameShader.dispose();
}
