import { getLightHex } from '../lightColor';

describe('getLightHex', () => {
  it('takes the chromaticity of a color bulb', () => {
    expect(getLightHex({ type: 'color', colorXY: [0.68, 0.32], mired: null })).toBe('#ff0000');
  });

  it('takes the color temperature of a warm/cool bulb', () => {
    expect(getLightHex({ type: 'spectrum', colorXY: [0.68, 0.32], mired: 250 })).toBe('#fff5eb');
  });

  it('returns warm white for a white-only bulb', () => {
    expect(getLightHex({ type: 'white', colorXY: null, mired: null })).toBe('#ffd2a4');
  });
});
