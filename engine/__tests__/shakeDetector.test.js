import { createShakeDetector } from '../shakeDetector';

const SHAKE_SAMPLE = { x: 3, y: 0, z: 0 };

let onShake;
let handleSample;

beforeEach(() => {
  jest.useFakeTimers();
  onShake = jest.fn();
  handleSample = createShakeDetector(onShake);
});

describe('createShakeDetector', () => {
  it('ignores an acceleration of 2.5 g', () => {
    handleSample({ x: 0, y: 0, z: 2.5 });

    expect(onShake).not.toHaveBeenCalled();
  });

  it('detects more than 2.5 g across the three axes', () => {
    handleSample({ x: 1.5, y: -1.5, z: 1.5 });

    expect(onShake).toHaveBeenCalledTimes(1);
  });

  it('ignores a second shake within 2 s', () => {
    handleSample(SHAKE_SAMPLE);
    jest.advanceTimersByTime(1999);

    handleSample(SHAKE_SAMPLE);

    expect(onShake).toHaveBeenCalledTimes(1);
  });

  it('detects a second shake after 2 s of continuous shaking', () => {
    handleSample(SHAKE_SAMPLE);
    jest.advanceTimersByTime(1000);
    handleSample(SHAKE_SAMPLE);
    jest.advanceTimersByTime(1000);

    handleSample(SHAKE_SAMPLE);

    expect(onShake).toHaveBeenCalledTimes(2);
  });
});
