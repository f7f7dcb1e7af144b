// The least that the axes span, so that the first points do not fill the chart.
const MIN_POINT_COUNT = 8;
const MIN_LEAD = 3;

/**
 * Returns the SVG paths `{ A, B, axes }` of a result of computeMomentum in a `width` × `height`
 * box: the stepped area in which each team leads, and the zero line with a divider per set.
 */
export function createMomentumPaths({ leads, maxLead, setStartIndexes }, { width, height }) {
  const axisY = height / 2;
  const getX = (index) => ((index * width) / Math.max(leads.length, MIN_POINT_COUNT)).toFixed(1);
  const getY = (lead) => (axisY - (lead * axisY) / Math.max(maxLead, MIN_LEAD)).toFixed(1);

  function createArea(clampLead) {
    const steps = leads.map((lead, index) => `V${getY(clampLead(lead, 0))}H${getX(index + 1)}`);
    return `M0 ${axisY}${steps.join('')}V${axisY}Z`;
  }

  const dividers = setStartIndexes.map((index) => `M${getX(index)} 0V${height}`);
  return {
    A: createArea(Math.max),
    B: createArea(Math.min),
    axes: `M0 ${axisY}H${width}${dividers.join('')}`
  };
}
