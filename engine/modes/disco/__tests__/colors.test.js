import { convertHsvToXy, convertXyToHex } from '../../../../utils/color';
import { sampleHueRange } from '../../../palette';
import { startTestDisco } from './startTestDisco';

const RED = { h: 0, s: 100, v: 100 };
const GREEN = { h: 120, s: 100, v: 100 };
const BLUE = { h: 240, s: 100, v: 100 };

function getSentColors(disco) {
  return disco.getCommandValues('xy').map(convertXyToHex);
}

describe('Disco colors', () => {
  it('follow the order of the theme and repeat', () => {
    const disco = startTestDisco({ palette: [RED, GREEN, BLUE] });

    disco.playBeats(4);

    expect(getSentColors(disco)).toEqual(['#ff0000', '#00ff00', '#0000ff', '#ff0000']);
  });

  it('start at a different palette offset for each bulb', () => {
    const disco = startTestDisco({ palette: [RED, GREEN, BLUE], lightIds: [1, 2, 3] });

    disco.playBeats(1);

    expect(getSentColors(disco)).toEqual(['#ff0000', '#00ff00', '#0000ff']);
  });

  it('alternate on a bulb that gets every second change of a two-color theme', () => {
    const disco = startTestDisco({ palette: [RED, BLUE], lightIds: [1, 2, 3, 4, 5, 6] });

    disco.playBeats(5);

    const firstBulbCommands = disco.commands.filter((command) => command.lightId === 1);
    expect(firstBulbCommands.map(({ xy }) => convertXyToHex(xy))).toEqual([
      '#ff0000',
      '#0000ff',
      '#ff0000',
    ]);
  });

  it('skip a theme color that looks like its neighbor on a bulb', () => {
    const disco = startTestDisco({ palette: [RED, { ...RED, v: 40 }, BLUE] });

    disco.playBeats(3);

    expect(getSentColors(disco)).toEqual(['#ff0000', '#0000ff', '#ff0000']);
  });

  it('jump 150 degrees through the full hue range', () => {
    const disco = startTestDisco({ palette: sampleHueRange(0, 360), settings: { themeId: null } });

    disco.playBeats(3);

    expect(getSentColors(disco)).toEqual([
      '#ff0000',
      expect.stringMatching(/^#00ff(7f|80)$/),
      '#ff00ff',
    ]);
  });

  it('visit all 12 samples of a hue range', () => {
    const disco = startTestDisco({ palette: sampleHueRange(300, 60), settings: { themeId: null } });

    disco.playBeats(12);

    expect(new Set(getSentColors(disco)).size).toBe(12);
  });

  it('stay on a range of one hue', () => {
    const disco = startTestDisco({
      palette: sampleHueRange(240, 240),
      settings: { themeId: null },
    });

    disco.playBeats(2);

    expect(getSentColors(disco)).toEqual(['#0000ff', '#0000ff']);
  });

  it('have their saturation scaled by the setting', () => {
    const disco = startTestDisco({
      palette: [{ ...RED, s: 50 }, BLUE],
      settings: { saturation: 50 },
    });

    disco.playBeats(1);

    expect(disco.getCommandValues('xy')).toEqual([convertHsvToXy({ h: 0, s: 25, v: 100 })]);
  });

  it('come from a new palette at the next change', () => {
    const disco = startTestDisco();
    disco.playBeats(5);

    disco.update({ palette: [GREEN, BLUE] });
    disco.playBeats(1);

    expect(getSentColors(disco).at(-1)).toBe('#0000ff');
  });

  it('include a color temperature for warm/cool bulbs', () => {
    const disco = startTestDisco({ palette: [{ h: 30, s: 100, v: 100 }, BLUE] });

    disco.playBeats(1);

    expect(disco.getCommandValues('mired')).toEqual([454]);
  });
});
