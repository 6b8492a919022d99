/** Acceleration samples `{ x, y, z }` in g, gravity included. */
import { Accelerometer } from 'expo-sensors';

// A shake's peak is brief. Android 12 delivers this rate only with HIGH_SAMPLING_RATE_SENSORS.
const SAMPLE_INTERVAL_MS = 20;

export const accelerometer = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
