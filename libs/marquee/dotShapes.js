// Each factory returns a signed distance function of (x, y), negative inside the shape. The unit
// is one cell, the origin is the cell's centre, and y points down.

export function createCircle(radius) {
  return (x, y) => Math.hypot(x, y) - radius;
}

export function createRing(radius, thickness) {
  return (x, y) => Math.abs(Math.hypot(x, y) - radius) - thickness / 2;
}

export function createRoundedSquare(halfSize, cornerRadius) {
  return (x, y) => {
    const offsetX = Math.abs(x) - halfSize + cornerRadius;
    const offsetY = Math.abs(y) - halfSize + cornerRadius;
    const outerDistance = Math.hypot(Math.max(offsetX, 0), Math.max(offsetY, 0));
    return outerDistance + Math.min(Math.max(offsetX, offsetY), 0) - cornerRadius;
  };
}

export function createDiamond(radius) {
  return (x, y) => (Math.abs(x) + Math.abs(y) - radius) * Math.SQRT1_2;
}

/** A five-pointed star, lowered so that its bounding box is centred. */
export function createStar(outerRadius, innerRadius) {
  const sectorAngle = (2 * Math.PI) / 5;
  const centerY = (outerRadius * (1 - Math.cos(sectorAngle / 2))) / 2;
  const edgeX = innerRadius * Math.sin(sectorAngle / 2);
  const edgeY = outerRadius - innerRadius * Math.cos(sectorAngle / 2);
  const edgeLength = Math.hypot(edgeX, edgeY);

  return (x, y) => {
    // By symmetry, every point maps to one beside the right edge of the top tip.
    const angle = Math.atan2(x, centerY - y);
    const tipAngle = Math.abs(angle - Math.round(angle / sectorAngle) * sectorAngle);
    const radius = Math.hypot(x, centerY - y);
    const offsetX = radius * Math.sin(tipAngle);
    const offsetY = radius * Math.cos(tipAngle) - outerRadius;
    return (offsetX * edgeY + offsetY * edgeX) / edgeLength;
  };
}

/** A diamond with a circular lobe on each of its two upper edges. */
export function createHeart(halfWidth) {
  const diamondRadius = halfWidth / (0.5 + Math.SQRT1_2);
  const centerY = (halfWidth - diamondRadius) / 2;
  const getDiamondDistance = createDiamond(diamondRadius);
  const getLobeDistance = createCircle(diamondRadius * Math.SQRT1_2);

  return (x, y) =>
    Math.min(
      getDiamondDistance(x, y - centerY),
      getLobeDistance(Math.abs(x) - diamondRadius / 2, y - centerY + diamondRadius / 2)
    );
}
