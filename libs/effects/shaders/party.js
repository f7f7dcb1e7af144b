/**
 * A mirror ball with coloured beams and reflected spots. `hue` and `rotation` are in turns. `level`
 * pulses only the spots, because a pulse of the beams would add flashes to the changes of hue.
 */
export const PARTY_SHADER = `
  uniform float level;
  uniform float hue;
  uniform float rotation;

  const float BALL_RADIUS = 0.2;
  const float BEAM_COUNT = 12;
  const float FACET_COUNT = 28;
  const float SPOT_RING_PITCH = 0.16;

  float hashCell(float2 cell) {
    return fract(437.585 * sin(dot(cell, float2(12.99, 7.823))));
  }

  float3 getHueColor(float hueOffset) {
    return saturate(0.5 + 0.7 * cos(TAU * (hue + hueOffset - float3(0, 1, 2) / 3)));
  }

  float3 drawBeams(float radius, float angle) {
    float beam = smoothstep(-0.7, 0.9, cos(TAU * BEAM_COUNT * (angle - rotation)));
    float3 color = getHueColor(0.2 * sin(TAU * (angle + rotation)) + 0.12 * radius);
    float3 halo = WHITE * 0.7 * getGlow(radius, 1.3 * BALL_RADIUS);
    return color * mix(0.3, 1, beam) + halo;
  }

  float3 drawSpots(float radius, float angle) {
    float ringIndex = floor(radius / SPOT_RING_PITCH);
    float spotCount = 5 * ringIndex + 1;
    float position = fract(angle + rotation + 0.37 * ringIndex) * spotCount;
    float variation = hashCell(float2(ringIndex, floor(position)));
    float2 offset = float2(
      (fract(position) - 0.5) * TAU * radius / spotCount,
      radius - (ringIndex + mix(0.25, 0.75, variation)) * SPOT_RING_PITCH
    );
    float spotRadius = (0.012 + 0.014 * radius) * mix(0.6, 1, level);
    float coverage = 1 - smoothstep(0.6, 1.2, length(offset) / spotRadius);
    return WHITE * coverage * mix(0.2, 0.8, fract(7 * variation));
  }

  float3 drawBall(float2 point) {
    float3 normal = float3(point, sqrt(max(0.0001, 1 - dot(point, point))));
    float longitude = fract(atan(normal.x, normal.z) / TAU + 2 * rotation);
    float2 position = FACET_COUNT * float2(longitude, asin(clamp(normal.y, -1, 1)) / TAU);
    float variation = hashCell(floor(position));
    float2 edge = smoothstep(0.4, 0.5, abs(fract(position) - 0.5));

    float3 color = mix(getHueColor(0.4 * variation - 0.2), WHITE, 0.5);
    color *= mix(0.3, 1, fract(7 * variation)) * mix(0.35, 1, normal.z);
    color += 0.8 * getGlow(length(point + 0.35), 0.4);
    return color * (1 - 0.7 * max(edge.x, edge.y));
  }

  float3 drawEffect(float2 point) {
    float radius = length(point);
    float angle = atan(point.y, point.x) / TAU;
    float ballCoverage = getCoverage(radius - BALL_RADIUS);
    if (ballCoverage == 1) return drawBall(point / BALL_RADIUS);
    return (drawBeams(radius, angle) + drawSpots(radius, angle)) * (1 - 0.8 * ballCoverage);
  }
`;
