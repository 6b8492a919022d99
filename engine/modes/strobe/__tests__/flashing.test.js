import { convertXyToHex } from '../../../../utils/color';
import { advanceTime } from '../../__tests__/connectTestGateway';
import { startTestStrobe } from './startTestStrobe';

const GREEN = { h: 120, s: 100, v: 100 };

function countLitBulbs(lights) {
  return lights.filter(({ on }) => on).length;
}

describe('Strobe', () => {
  it('alternates a bulb between off and on at the rate', async () => {
    const { history } = await startTestStrobe({ rateHz: 2 });

    await advanceTime(1000);

    expect(history.map(({ timeMs, light }) => [timeMs, light.on])).toEqual([
      [0, false],
      [250, true],
      [500, false],
      [750, true],
      [1000, false],
    ]);
  });

  it('flashes at maximum brightness', async () => {
    const strobe = await startTestStrobe();

    await advanceTime(1000);

    expect(strobe.listFlashes().map(({ light }) => light.brightness)).toEqual([254, 254, 254]);
  });

  it('shows a new type from the next flash on', async () => {
    const strobe = await startTestStrobe({ type: 'white', customColor: GREEN, rateHz: 1 });
    await advanceTime(500);

    strobe.updateSettings({ type: 'custom' });
    await advanceTime(1000);

    const shownColors = strobe.listFlashes().map(({ light }) => convertXyToHex(light.colorXY));
    expect(shownColors).toEqual(['#ffffff', '#00ff00']);
  });

  it.each([3, 50])('switches all %i bulbs off before the first flash', async (lightCount) => {
    const strobe = await startTestStrobe({ lightCount });

    await advanceTime(lightCount * 100);

    expect(strobe.listFlashes().map(({ lights }) => countLitBulbs(lights))).toEqual([1]);
  });

  it('gives every bulb of a flash the same color', async () => {
    const strobe = await startTestStrobe({ lightCount: 3, type: 'rainbow', rateHz: 1 });

    await advanceTime(1000);

    const shownColors = strobe.listFlashes().map(({ light }) => convertXyToHex(light.colorXY));
    expect(new Set(shownColors).size).toBe(1);
  });

  it('takes over bulbs that ignore commands until a color fade ends', async () => {
    const strobe = await startTestStrobe({ lightCount: 3 });
    strobe.stop();
    const fade = { on: true, xy: [0.2, 0.6], fadeMs: 15_000 };
    strobe.lightIds.forEach((lightId) => strobe.client.setLight(lightId, fade));
    await advanceTime(300);

    strobe.restart();
    await advanceTime(3000);

    const lastFlashes = strobe.listFlashes().slice(-3);
    expect(lastFlashes.map(({ lights }) => countLitBulbs(lights))).toEqual([1, 1, 1]);
  });

  it('sends nothing after it stops', async () => {
    const strobe = await startTestStrobe();
    await advanceTime(250);
    strobe.fakeGateway.clearCommands();

    strobe.stop();
    await advanceTime(2000);

    expect(strobe.fakeGateway.commands).toEqual([]);
  });
});

describe('Strobe with more bulbs than fit in a flash', () => {
  it('lets the bulbs take turns', async () => {
    const strobe = await startTestStrobe({ lightCount: 3 });

    await advanceTime(1500);

    const names = strobe.listFlashes().map(({ light }) => light.name);
    expect(names).toEqual(['Bulb 1', 'Bulb 2', 'Bulb 3', 'Bulb 1']);
  });

  it('reports round robin at the full rate', async () => {
    const strobe = await startTestStrobe({ lightCount: 3 });

    expect(strobe.getStatus()).toEqual({
      effectiveRateHz: 3,
      isRoundRobin: true,
      isRateLowered: false,
    });
  });

  it('reaches each of 50 bulbs', async () => {
    const strobe = await startTestStrobe({ lightCount: 50 });

    await advanceTime(22_000);

    expect(new Set(strobe.listFlashes().map(({ light }) => light.id)).size).toBe(50);
  });

  it('ends each flash before the next one begins', async () => {
    const strobe = await startTestStrobe({ lightCount: 5, rateHz: 10 });

    await advanceTime(10_000);

    const litCounts = strobe.listFlashes().map(({ lights }) => countLitBulbs(lights));
    expect(Math.max(...litCounts)).toBe(1);
  });

  it('flashes all bulbs together once the gateway speed allows it', async () => {
    const strobe = await startTestStrobe({ lightCount: 3 });

    strobe.client.setRateLimitPreset('fast');
    await advanceTime(400);

    expect(countLitBulbs(strobe.fakeGateway.getLights())).toBe(3);
  });
});

describe('Strobe and a selection change', () => {
  it('switches an added bulb off', async () => {
    const strobe = await startTestStrobe({ lightCount: 2, rateHz: 1 });
    strobe.selectLights([65537]);
    strobe.client.setLight(65538, { on: true });
    await advanceTime(1200);

    strobe.selectLights([65537, 65538]);
    await advanceTime(0);

    expect(strobe.fakeGateway.getLight(65538).on).toBe(false);
  });

  it('sends nothing more to a bulb that is removed during its flash', async () => {
    const strobe = await startTestStrobe();
    await advanceTime(250);
    strobe.fakeGateway.clearCommands();

    strobe.selectLights([]);
    await advanceTime(2000);

    expect(strobe.fakeGateway.commands).toEqual([]);
  });

  it('continues when a bulb returns to an empty selection', async () => {
    const strobe = await startTestStrobe({ rateHz: 1 });
    strobe.selectLights([]);
    await advanceTime(2000);

    strobe.selectLights([65537]);
    await advanceTime(2000);

    expect(strobe.listFlashes()).toHaveLength(2);
  });
});
