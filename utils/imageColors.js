/**
 * Finds an image's dominant colors. Pixels are clustered as points in Oklab, where distance follows
 * perceived difference. A bulb shows hue and saturation only, so the final clustering takes each
 * pixel at full value: a dark red and a bright red would be the same theme color twice.
 */
import { convertOklabToRgb, convertRgbToHsv, convertRgbToOklab } from 'culori/fn';
import { HUE_RANGE, PERCENT_RANGE, THEME_COLOR_COUNT_RANGE } from '../constants/limits';
import { clusterPoints, computeCentroid, findCentralPoint, mergeNearbyPoints } from './kMeans';
import { clampToRange } from './math';
import { decodePng } from './png';
import { createSeededRandom } from './random';

/** A fixed seed makes the same image give the same theme every time. */
const CLUSTERING_SEED = 1;
const MAX_CHANNEL_VALUE = 255;
const MIN_OPAQUE_ALPHA = 128;
/** Keeps the four high bits of each channel. */
const HISTOGRAM_KEY_MASK = 0xf0f0f0;
const NEAR_BLACK_MAX_VALUE = 18;
/** This includes the grays, which a bulb shows as white. */
const NEAR_WHITE_MAX_SATURATION = 12;
/** Colors closer than this in Oklab look the same on a wall. */
const MIN_DISTINCT_DISTANCE = 0.03;
const WHITE_BIN = { r: 1, g: 1, b: 1, pixelCount: 1 };

function divideChannels({ r, g, b, pixelCount }, divisor) {
  return { r: r / divisor, g: g / divisor, b: b / divisor, pixelCount };
}

/** Returns the mean color and pixel count of each bin: far fewer points to cluster than pixels. */
function computeHistogram(rgba) {
  const bins = new Map();
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const [r, g, b, alpha] = rgba.subarray(offset, offset + 4);
    if (alpha < MIN_OPAQUE_ALPHA) continue;
    const key = ((r << 16) | (g << 8) | b) & HISTOGRAM_KEY_MASK;
    const sum = bins.get(key) ?? { r: 0, g: 0, b: 0, pixelCount: 0 };
    bins.set(key, { r: sum.r + r, g: sum.g + g, b: sum.b + b, pixelCount: sum.pixelCount + 1 });
  }
  return [...bins.values()].map((sum) => divideChannels(sum, sum.pixelCount * MAX_CHANNEL_VALUE));
}

function scaleToFullValue(bin) {
  return divideChannels(bin, Math.max(bin.r, bin.g, bin.b));
}

function convertBinToPoint(bin) {
  const { l, a, b } = convertRgbToOklab(bin);
  return { x: l, y: a, z: b, weight: bin.pixelCount, bin };
}

function convertPointToHsv({ x, y, z }) {
  const { h = 0, s, v } = convertRgbToHsv(convertOklabToRgb({ l: x, a: y, b: z }));
  // A mean in Oklab can lie slightly outside sRGB.
  const saturation = clampToRange(Math.round(s * 100), PERCENT_RANGE);
  return { h: saturation === 0 ? 0 : Math.round(h) % HUE_RANGE.max, s: saturation, v: v * 100 };
}

function isColorful(point) {
  const { s, v } = convertPointToHsv(point);
  return v > NEAR_BLACK_MAX_VALUE && s > NEAR_WHITE_MAX_SATURATION;
}

/** Orders the colors around the hue circle, starting after the widest gap, so that neighbors blend. */
function sortByHue(colors) {
  const sorted = [...colors].sort((first, second) => first.h - second.h);
  const gaps = sorted.map(
    (color, index) => (color.h - sorted.at(index - 1).h + HUE_RANGE.max) % HUE_RANGE.max,
  );
  const startIndex = gaps.indexOf(Math.max(...gaps));
  return [...sorted.slice(startIndex), ...sorted.slice(0, startIndex)];
}

/**
 * Returns the image's distinct bulb colors as weighted points, without its near-black and
 * near-white clusters. An image with nothing else gives white, and a transparent one gives no point.
 * Throws if pngBytes is not a PNG file.
 */
export function readColorPoints(pngBytes) {
  const points = computeHistogram(decodePng(pngBytes)).map(convertBinToPoint);
  if (points.length === 0) return [];

  // With fewer clusters, a small colorful subject would be dropped with its background.
  const clusterCount = THEME_COLOR_COUNT_RANGE.max;
  const clusters = clusterPoints(points, clusterCount, createSeededRandom(CLUSTERING_SEED));
  const colorfulPoints = clusters
    .filter((cluster) => isColorful(computeCentroid(cluster)))
    // A dark cluster can still hold black pixels, whose hue is noise.
    .flatMap((cluster) => cluster.filter(isColorful));
  if (colorfulPoints.length === 0) return [convertBinToPoint(WHITE_BIN)];

  return mergeNearbyPoints(
    colorfulPoints.map(({ bin }) => convertBinToPoint(scaleToFullValue(bin))),
    MIN_DISTINCT_DISTANCE,
  );
}

/** Returns colorCount HSV colors, or one per point if colorPoints has fewer. */
export function computeDominantColors(colorPoints, colorCount) {
  const clusters = clusterPoints(colorPoints, colorCount, createSeededRandom(CLUSTERING_SEED));
  // The mean of two hues is paler than both, so a cluster is represented by one of its own colors.
  const colors = clusters.map(findCentralPoint).map(convertPointToHsv);
  return sortByHue(colors.map((color) => ({ ...color, v: 100 })));
}
