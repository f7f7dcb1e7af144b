/** Declarations that precede every effect's source. */
export const SHADER_HEADER = `
  uniform float2 size;
  uniform float3 tint;
  uniform float gain;

  const float TAU = 6.2831853;
  const float3 WHITE = float3(1);

  float2 getHalfExtent() {
    return 0.5 * size / min(size.x, size.y);
  }

  float getGlow(float offset, float range) {
    return exp(-offset * offset / (range * range));
  }

  // The antialiased opacity of a shape whose distance is negative inside it.
  float getCoverage(float signedDistance) {
    return saturate(0.5 - signedDistance * min(size.x, size.y));
  }

  float getBoxDistance(float2 point, float2 halfSize, float cornerRadius) {
    float2 offset = abs(point) - halfSize + cornerRadius;
    return length(max(offset, 0)) + min(max(offset.x, offset.y), 0) - cornerRadius;
  }

  // The light of one LED at a distance from its centre: a lens, a hot core and a bloom.
  float3 drawLed(float offset, float radius, float3 color, float brightness) {
    float3 lens = color * mix(0.09, 1, brightness) * getCoverage(offset - radius);
    float3 core = WHITE * 0.85 * getGlow(offset, 0.65 * radius);
    float3 bloom = color * 0.4 * (1 - smoothstep(0.6 * radius, 1.5 * radius, offset));
    return lens + brightness * (brightness * core + bloom);
  }
`;

/**
 * Calls the effect's `drawEffect(point)`. The origin is the centre of the view, y points down, and
 * the unit is the view's shorter side.
 */
export const SHADER_MAIN = `
  half4 main(float2 position) {
    float3 color = drawEffect((position - size / 2) / min(size.x, size.y));
    // Less than one 8-bit step of noise, which hides banding in dark gradients.
    float dither = (fract(dot(position, float2(0.7549, 0.5698))) - 0.5) / 280;
    return half4(saturate(color * gain + dither), 1);
  }
`;
