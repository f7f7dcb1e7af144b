import { METER_BAR_COUNT } from '../levelMeter';

/** Concentric rings of LEDs. A beat lights the whole view, and then one ring travels outwards. */
export const BEAT_FLASH_SHADER = `
  uniform float level;
  uniform float ringRadius;

  const float RING_PITCH = 0.09;

  float3 drawEffect(float2 point) {
    float radius = length(point);
    float ringIndex = floor(radius / RING_PITCH + 0.5);
    float ledRadius = ringIndex * RING_PITCH;
    float2 ledCenter = float2(0);
    if (ringIndex > 0) {
      float angleStep = TAU / (6 * ringIndex);
      float angle = floor(atan(point.y, point.x) / angleStep + 0.5) * angleStep;
      ledCenter = ledRadius * float2(cos(angle), sin(angle));
    }

    float idleBrightness = 0.6 * getGlow(ledRadius, 0.16);
    float ringBrightness = getGlow(ledRadius - ringRadius, 0.08) * getGlow(ringRadius, 1);
    float brightness = saturate(idleBrightness + ringBrightness + level * level);
    float3 spill = tint * level * mix(level, 1, getGlow(radius, 0.7)) * 0.85;
    return spill + drawLed(distance(point, ledCenter), 0.32 * RING_PITCH, tint, brightness);
  }
`;

/** Bars of LED segments, mirrored about both axes, each with a white peak marker. */
export const VOLUME_WAVE_SHADER = `
  const int BAR_COUNT = ${METER_BAR_COUNT};
  uniform float levels[BAR_COUNT];
  uniform float peaks[BAR_COUNT];

  const float MARGIN = 0.03;
  const float SEGMENT_PITCH = 0.04;
  const float3 AMBER = float3(1, 0.75, 0.1);
  const float3 RED = float3(1, 0.2, 0.15);

  // Returns the level and the peak. A runtime shader indexes an array only by a loop counter.
  float2 getBar(float barIndex) {
    float2 bar = float2(0);
    for (int index = 0; index < BAR_COUNT; index++) {
      bar += float(float(index) == barIndex) * float2(levels[index], peaks[index]);
    }
    return bar;
  }

  float3 getSegmentColor(float height) {
    float3 color = mix(tint, AMBER, smoothstep(0.55, 0.75, height));
    return mix(color, RED, smoothstep(0.8, 0.95, height));
  }

  float3 drawEffect(float2 point) {
    float2 halfExtent = getHalfExtent() - MARGIN;
    float2 lastCell = float2(BAR_COUNT - 1, floor(halfExtent.y / SEGMENT_PITCH));
    float2 pitch = halfExtent / (lastCell + 0.5);
    float2 cell = min(floor(abs(point) / pitch + 0.5), lastCell);
    float2 offset = abs(point) - cell * pitch;
    float segmentDistance = getBoxDistance(offset, pitch * float2(0.42, 0.34), 0.008);
    float coverage = getCoverage(segmentDistance);

    float2 topRows = floor(getBar(cell.x) * lastCell.y + 0.5);
    float3 color = getSegmentColor(cell.y / lastCell.y);
    if (cell.y > topRows.x) {
      return coverage * (cell.y == topRows.y ? mix(color, WHITE, 0.8) : 0.09 * color);
    }
    float3 core = WHITE * 0.35 * getGlow(length(offset / pitch), 0.3);
    return mix(0.3 * color * getGlow(segmentDistance, 0.012), color + core, coverage);
  }
`;
