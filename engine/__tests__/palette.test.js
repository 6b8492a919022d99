import { sampleHueRange, scaleSaturation } from '../palette';

const getHues = (palette) => palette.map(({ h }) => h);

it('spaces the full circle evenly, without repeating red', () => {
  expect(getHues(sampleHueRange(0, 360))).toEqual([
    0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330,
  ]);
});

it('wraps through 360 when hueStart is greater than hueEnd', () => {
  expect(getHues(sampleHueRange(300, 50))).toEqual([
    300, 310, 320, 330, 340, 350, 0, 10, 20, 30, 40, 50,
  ]);
});

it('gives one hue for equal ends', () => {
  expect(getHues(sampleHueRange(200, 200))).toEqual([200]);
});

it('scales the saturation of each color', () => {
  expect(scaleSaturation([{ h: 10, s: 80, v: 100 }], 50)).toEqual([{ h: 10, s: 40, v: 100 }]);
});
