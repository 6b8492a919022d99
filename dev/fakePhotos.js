/** Pictures drawn in code, as the downsampled PNG bytes that the photo library adapter returns. */
import UPNG from 'upng-js';
import { interpolateLinear } from '../utils/math';
import { createSeededRandom } from '../utils/random';

const DEFAULT_SIZE = 64;
const OPAQUE_ALPHA = 255;
const NOISE_SEED = 1;

const HORIZON_Y = 0.66;
const SUN = { x: 0.62, y: 0.58, radius: 0.11, color: [255, 214, 92] };
const CLIFF_COLOR = [14, 9, 20];
const SKY_GRADIENT = [
  [38, 52, 168],
  [124, 58, 200],
  [232, 66, 148],
  [255, 88, 70],
  [255, 156, 60],
];
const SEA_GRADIENT = [
  [214, 72, 104],
  [92, 44, 156],
  [24, 36, 116],
];

/** `computePixel(x, y)` takes coordinates in [0, 1) and returns `[r, g, b]` or `[r, g, b, alpha]`. */
export function drawPng(computePixel, { width = DEFAULT_SIZE, height = DEFAULT_SIZE } = {}) {
  const rgba = new Uint8ClampedArray(width * height * 4).fill(OPAQUE_ALPHA);
  for (let index = 0; index < width * height; index += 1) {
    rgba.set(computePixel((index % width) / width, Math.floor(index / width) / height), index * 4);
  }
  // Lossless and without a palette, which would overflow upng-js's output buffer for a 1×1 image.
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0, [], true));
}

/** Draws one vertical stripe of equal width for each of the pixel values. */
export function drawStripes(pixels, size) {
  return drawPng((x) => pixels[Math.floor(x * pixels.length)], size);
}

function sampleGradient(stops, fraction) {
  const position = fraction * (stops.length - 1);
  const index = Math.floor(position);
  return stops[index].map((value, channel) =>
    interpolateLinear(value, stops[index + 1][channel], position - index),
  );
}

function computeSunsetPixel(x, y) {
  if (y > 0.45 + x * 1.6 + Math.sin(x * 40) * 0.02) return CLIFF_COLOR;
  if (y >= HORIZON_Y) return sampleGradient(SEA_GRADIENT, (y - HORIZON_Y) / (1 - HORIZON_Y));
  if (Math.hypot(x - SUN.x, y - SUN.y) < SUN.radius) return SUN.color;
  return sampleGradient(SKY_GRADIENT, y / HORIZON_Y);
}

/** A sun over the sea behind a black cliff. Each channel varies by up to ±noiseAmplitude. */
export function drawSunset({ noiseAmplitude = 4 } = {}) {
  const random = createSeededRandom(NOISE_SEED);
  return drawPng((x, y) =>
    computeSunsetPixel(x, y).map((value) => value + (random() * 2 - 1) * noiseAmplitude),
  );
}
