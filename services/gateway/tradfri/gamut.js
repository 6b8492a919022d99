/** Keeps colors inside the triangle of CIE 1931 chromaticities that the bulbs' LEDs can mix. */
import { clampToRange, interpolateLinear } from '../../../utils/math';

/** The primaries reported for IKEA's 806 lm color bulb. */
const RED = [0.68, 0.31];
const GREEN = [0.11, 0.82];
const BLUE = [0.13, 0.04];

/** Counterclockwise, so the inside is to the left of every edge. */
const EDGES = [
  [RED, GREEN],
  [GREEN, BLUE],
  [BLUE, RED],
];

function isLeftOfEdge([x, y], [[startX, startY], [endX, endY]]) {
  return (endX - startX) * (y - startY) >= (endY - startY) * (x - startX);
}

function findNearestPointOnEdge([x, y], [[startX, startY], [endX, endY]]) {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = clampToRange(projection, { min: 0, max: 1 });
  return [interpolateLinear(startX, endX, fraction), interpolateLinear(startY, endY, fraction)];
}

/** Returns `xy` if the bulbs can show it, and otherwise the nearest point that they can. */
export function clampToGamut(xy) {
  if (EDGES.every((edge) => isLeftOfEdge(xy, edge))) return xy;
  const computeDistance = ([x, y]) => Math.hypot(x - xy[0], y - xy[1]);
  const candidates = EDGES.map((edge) => findNearestPointOnEdge(xy, edge));
  return candidates.sort((first, second) => computeDistance(first) - computeDistance(second))[0];
}
