export const SOLID_SHADER = `
  float3 drawEffect(float2 point) {
    return tint;
  }
`;

export const BREATHING_SHADER = `
  uniform float level;

  float3 drawEffect(float2 point) {
    float radius = length(point / sqrt(2 * getHalfExtent()));
    float range = mix(0.22, 1.05, level * level);
    float3 halo = tint * mix(0.45, 1.1, sqrt(level)) * getGlow(radius, range);
    float3 core = WHITE * 0.45 * level * getGlow(radius, 0.35 * range);
    return 0.06 * tint + halo + core;
  }
`;

export const CANDLE_SHADER = `
  uniform float level;
  uniform float sway;
  uniform float curl;

  const float FLAME_BASE_Y = 0.15;
  const float WAX_TOP_Y = 0.2;
  const float WAX_RADIUS = 0.15;
  // Covers the wax and the flame at its furthest sway.
  const float CANDLE_HALF_WIDTH = 0.16;
  const float RIM_FORESHORTENING = 0.18;

  float3 drawWax(float3 background, float2 point) {
    float2 offset = point - float2(0, WAX_TOP_Y);
    float roundness = sqrt(saturate(1 - offset.x * offset.x / (WAX_RADIUS * WAX_RADIUS)));
    float depth = max(0, offset.y - RIM_FORESHORTENING * WAX_RADIUS * roundness);
    float3 side = mix(tint * tint, mix(tint, WHITE, 0.45), exp(-9 * depth));
    side *= level * exp(-5.5 * depth) * mix(0.5, 0.95, roundness);
    float3 color = mix(background, side, getCoverage(max(abs(offset.x) - WAX_RADIUS, -offset.y)));

    float rimRadius = length(offset / float2(1, RIM_FORESHORTENING)) / WAX_RADIUS;
    float3 top = level * mix(tint, WHITE, 0.3 + 0.35 * smoothstep(0.65, 1, rimRadius));
    return mix(color, top, 1 - smoothstep(0.97, 1.01, rimRadius));
  }

  float3 drawWick(float3 background, float2 point) {
    float height = WAX_TOP_Y - point.y;
    float2 offset = float2(point.x - 1.2 * height * height, height - 0.04);
    float3 color = mix(float3(0.1, 0.04, 0.02), 0.8 * tint * tint, smoothstep(0.05, 0.09, height));
    return mix(background, color, getCoverage(getBoxDistance(offset, float2(0.005, 0.045), 0.005)));
  }

  float3 drawFlame(float3 background, float2 point) {
    float height = saturate((FLAME_BASE_Y + 0.02 - point.y) / (0.52 * level));
    float centerX = height * (0.08 * sway * height + 0.014 * curl * sin(TAU * height));
    float halfWidth = 0.19 * sqrt(height) * (1 - height) + 0.001;
    float offset = abs(point.x - centerX) / halfWidth;

    float heat = getGlow(offset, 0.8) * smoothstep(0.08, 0.32, height) * (1 - height * height);
    float3 color = mix(tint, WHITE, saturate(1.3 * heat));
    color = mix(float3(0.2, 0.3, 0.95), color, smoothstep(0, 0.16, height));
    float endFade = smoothstep(0, 0.08, height) * (1 - smoothstep(0.85, 1, height));
    return mix(background, color, endFade * (1 - smoothstep(0.8, 1.15, offset)));
  }

  float3 drawEffect(float2 viewPoint) {
    float2 point = viewPoint / min(2 * getHalfExtent().y, 1.8);
    float radius = length((point - float2(0.03 * sway, -0.04)) * float2(1, 0.8));
    float3 halo = 0.42 * tint * tint * getGlow(radius, 0.6 * level);
    halo += 0.45 * tint * getGlow(radius, 0.19 * level);
    float3 color = level * halo;
    if (abs(point.x) < CANDLE_HALF_WIDTH) {
      color = drawWick(drawFlame(drawWax(color, point), point), point);
    }
    return color;
  }
`;
