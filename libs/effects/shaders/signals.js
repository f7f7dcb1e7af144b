/** The whole view is the signal. The nine symbols sit on it in three rows, one per letter. */
export const SOS_SHADER = `
  uniform float level;
  uniform float symbolIndex;

  const float2 SYMBOL_PITCH = float2(0.3, 0.24);
  const float DOT_RADIUS = 0.048;
  const float DASH_HALF_WIDTH = 0.125;

  float3 drawEffect(float2 point) {
    float2 cell = clamp(floor(point / SYMBOL_PITCH + 0.5), -1, 1);
    float2 halfSize = float2(cell.y == 0 ? DASH_HALF_WIDTH : DOT_RADIUS, DOT_RADIUS);
    float symbolDistance = getBoxDistance(point - cell * SYMBOL_PITCH, halfSize, DOT_RADIUS);
    bool isCurrent = 3 * (cell.y + 1) + cell.x + 1 == symbolIndex;

    float3 symbolColor = tint * mix(0.95, 0.6, level);
    float bloom = 0.3 * getGlow(max(0, symbolDistance), 0.025);
    float3 color = mix(tint * mix(bloom, 1, level), symbolColor, getCoverage(symbolDistance));
    return isCurrent ? mix(color, WHITE, getCoverage(symbolDistance + 0.008)) : color;
  }
`;

/** A red and a blue lamp, side by side along the view's longer axis. */
export const POLICE_SHADER = `
  uniform float redLevel;
  uniform float blueLevel;

  const float3 RED = float3(1, 0.05, 0.06);
  const float3 BLUE = float3(0.05, 0.25, 1);
  const float LED_PITCH = 0.11;
  const float2 LAMP_MARGIN = float2(0.14, 0.3);

  float getHousingDistance(float2 point, float2 halfSize) {
    return getBoxDistance(point, halfSize + 0.025, 0.07);
  }

  float3 drawSpill(float housingDistance, float3 color, float level) {
    return color * 0.85 * level * level * getGlow(max(0, housingDistance), mix(0.01, 0.25, level));
  }

  float3 drawLamp(float2 point, float2 halfSize, float3 color, float level) {
    float housingDistance = getHousingDistance(point, halfSize);
    float3 light = drawSpill(housingDistance, color, level);
    light += mix(color, WHITE, 0.3) * mix(0.14, 0.5, level) * getGlow(housingDistance, 0.005);
    if (any(greaterThan(abs(point), halfSize))) return light;

    float ledOffset = length(mod(point + halfSize, LED_PITCH) - LED_PITCH / 2);
    return light + drawLed(ledOffset, 0.34 * LED_PITCH, mix(color, WHITE, 0.12), level);
  }

  float3 drawEffect(float2 viewPoint) {
    float2 point = size.x >= size.y ? viewPoint : viewPoint.yx;
    float2 boxSize = float2(max(getHalfExtent().x, getHalfExtent().y), 1);
    float2 halfSize = floor((boxSize - LAMP_MARGIN) / LED_PITCH) * LED_PITCH / 2;
    float2 lampOffset = float2(boxSize.x / 2, 0);

    // Each is a colour and a level. Only the far lamp's spill reaches this half of the view.
    float4 nearLamp = point.x < 0 ? float4(RED, redLevel) : float4(BLUE, blueLevel);
    float4 farLamp = point.x < 0 ? float4(BLUE, blueLevel) : float4(RED, redLevel);
    return drawLamp(abs(point) - lampOffset, halfSize, nearLamp.rgb, nearLamp.a) +
      drawSpill(getHousingDistance(abs(point) + lampOffset, halfSize), farLamp.rgb, farLamp.a);
  }
`;

/** A hexagonal array of LEDs whose light fills the view at full level. */
export const STROBE_SHADER = `
  uniform float level;

  const float2 LED_PITCH = float2(0.2, 0.3464);
  const float LED_RADIUS = 0.062;

  float3 drawEffect(float2 point) {
    float evenRowOffset = length(mod(point + LED_PITCH / 2, LED_PITCH) - LED_PITCH / 2);
    float oddRowOffset = length(mod(point, LED_PITCH) - LED_PITCH / 2);
    float brightness = saturate(level * (1 + 1.4 * getGlow(length(point), 0.5)));
    float3 spill = tint * 0.92 * level * level * brightness;
    return spill + drawLed(min(evenRowOffset, oddRowOffset), LED_RADIUS, tint, brightness);
  }
`;
