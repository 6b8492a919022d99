import { createResampler } from '../resampler';

describe('resampleBuffer', () => {
  it('outputs the mean of each block', () => {
    const input = Float32Array.of(1, 1, 0, 0, -1, -1, -1, -1);

    const { samples } = createResampler().resampleBuffer(input, 22_050);

    expect([...samples]).toEqual([0.5, -1]);
  });

  it('reports the power that the mean removes as treble', () => {
    const input = Float32Array.of(0.5, -0.5, 0.5, -0.5, 1, 1, 1, 1);

    const { treblePowers } = createResampler().resampleBuffer(input, 22_050);

    expect([...treblePowers]).toEqual([0.25, 0]);
  });

  it('continues a block in the next buffer', () => {
    const resampler = createResampler();
    resampler.resampleBuffer(Float32Array.of(1, 1, 1), 22_050);

    const { samples } = resampler.resampleBuffer(Float32Array.of(0), 22_050);

    expect([...samples]).toEqual([0.75]);
  });

  it('reports the energy of the given buffer only', () => {
    const resampler = createResampler();
    resampler.resampleBuffer(Float32Array.of(1, 1, 1), 22_050);

    const { inputEnergy } = resampler.resampleBuffer(Float32Array.of(0.5, 0.5), 22_050);

    expect(inputEnergy).toBe(0.5);
  });

  it.each([8000, 22_050, 44_100, 48_000])(
    'turns one second at %d Hz into 5,512 samples',
    (sampleRate) => {
      const { samples } = createResampler().resampleBuffer(
        new Float32Array(sampleRate),
        sampleRate,
      );

      expect(samples).toHaveLength(5512);
    },
  );
});
