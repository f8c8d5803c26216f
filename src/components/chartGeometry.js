/** Returns the point at radius from (center, center), fraction of a turn clockwise from the top. */
export function getRingPoint(center, radius, fraction) {
  const angle = 2 * Math.PI * fraction;
  return {
    x: center + radius * Math.sin(angle),
    y: center - radius * Math.cos(angle),
  };
}

/** Returns { start, end } shortened by gap, but at least gap long, so that a brief span stays visible. */
export function insetSpan({ start, end }, gap) {
  const middle = (start + end) / 2;
  const halfLength = Math.max(end - start - gap, gap) / 2;
  return { start: middle - halfLength, end: middle + halfLength };
}

/** Returns the path of the part of a ring between the fractions start and end. */
export function getArcPathData({ start, end }, size, thickness) {
  const outerRadius = size / 2;
  const innerRadius = outerRadius - thickness;
  // SVG draws nothing for an arc whose ends meet, so each edge is two arcs.
  const middle = (start + end) / 2;
  function formatPoint(radius, fraction) {
    const { x, y } = getRingPoint(outerRadius, radius, fraction);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }
  const formatArc = (radius, sweepFlag, fraction) =>
    `A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(radius, fraction)}`;

  return [
    `M${formatPoint(outerRadius, start)}`,
    formatArc(outerRadius, 1, middle),
    formatArc(outerRadius, 1, end),
    `L${formatPoint(innerRadius, end)}`,
    formatArc(innerRadius, 0, middle),
    formatArc(innerRadius, 0, start),
    'Z',
  ].join('');
}

/** Returns the path of a column from the top to height, with rounded corners. */
export function getColumnPathData({ left, width, height, radius }) {
  const formatCorner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx} ${dy}`;
  return [
    `M${left} ${radius}`,
    formatCorner(radius, -radius),
    `H${left + width - radius}`,
    formatCorner(radius, radius),
    `V${height - radius}`,
    formatCorner(-radius, radius),
    `H${left + radius}`,
    formatCorner(-radius, -radius),
    'Z',
  ].join('');
}

/** A span shows its activity's emoji if it is this many times as long as the emoji. */
export const MIN_EMOJI_SPAN_RATIO = 1.2;
