/** Stands in for the system photo picker: each pick returns the photo named by setNextPhoto. */
import { drawPng, drawStripes, drawSunset } from './fakePhotos';

const SLOW_LOAD_MS = 5000;
const FLAG_STRIPES = [
  [228, 28, 40],
  [255, 140, 0],
  [250, 224, 20],
  [16, 160, 72],
  [24, 80, 230],
  [150, 30, 190],
];

const PHOTO_LOADERS = {
  sunset: () => drawSunset(),
  grayscale: () => drawPng((x, y) => Array(3).fill((x + y) * 128)),
  singleColor: () => drawPng(() => [0, 128, 255]),
  transparent: () => drawPng(() => [255, 0, 0, 0]),
  onePixel: () => drawPng(() => [255, 0, 128], { width: 1, height: 1 }),
  veryWide: () => drawStripes(FLAG_STRIPES, { width: 1024, height: 4 }),
  unreadable: () => Promise.reject(new Error('The photo could not be decoded')),
  slow: () => new Promise((resolve) => setTimeout(() => resolve(drawSunset()), SLOW_LOAD_MS)),
};

export const PHOTO_NAMES = [...Object.keys(PHOTO_LOADERS), 'cancelled'];

export function createFakePhotoLibrary() {
  let photoName = 'sunset';

  return {
    async pickImage({ onPicked } = {}) {
      if (photoName === 'cancelled') return null;
      onPicked?.();
      return PHOTO_LOADERS[photoName]();
    },

    /** Applies to every later pick. */
    setNextPhoto(name) {
      photoName = name;
    },
  };
}
