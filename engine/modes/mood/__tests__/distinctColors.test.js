import { listDistinctColors } from '../distinctColors';

function createColor(h, s = 100) {
  return { h, s, v: 100 };
}

describe('listDistinctColors', () => {
  it('returns a palette that has enough colors', () => {
    const palette = [createColor(0), createColor(120), createColor(240)];

    expect(listDistinctColors(palette, 3)).toEqual(palette);
  });

  it('interpolates along the shorter arc of the hue circle', () => {
    const colors = listDistinctColors([createColor(340), createColor(20)], 5);

    expect(colors.map(({ h }) => h)).toEqual([340, 350, 0, 10, 20]);
  });

  it('keeps the hue on the way to white', () => {
    const colors = listDistinctColors([createColor(200), createColor(0, 0)], 3);

    expect(colors[1]).toEqual({ h: 200, s: 50, v: 100 });
  });

  it('varies the saturation of a single color', () => {
    const colors = listDistinctColors([createColor(120)], 3);

    expect(colors).toEqual([createColor(120, 100), createColor(120, 75), createColor(120, 50)]);
  });

  it('skips an interpolated color that the palette already has', () => {
    const colors = listDistinctColors([createColor(0), createColor(60), createColor(30)], 4);

    expect(colors.map(({ h }) => h)).toEqual([0, 30, 60, 45]);
  });

  it.each([
    ['hues 0 and 360', [createColor(0), createColor(360)]],
    ['whites with different hues', [createColor(10, 0), createColor(200, 0)]],
    ['colors that differ only in value', [createColor(90), { h: 90, s: 100, v: 40 }]],
  ])('counts %s as one color', (_, palette) => {
    expect(listDistinctColors(palette, 1)).toHaveLength(1);
  });
});
