export function clampToRange(value, { min, max }) {
  return Math.min(max, Math.max(min, value));
}

export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
