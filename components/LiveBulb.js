/**
 * A HangingBulb that follows a real light while `isLive`, without a React render per change.
 * The screen must never strobe, so every change is a fade and a short dark phase is not shown.
 */
import { useEffect } from 'react';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { BRIGHTNESS_RANGE } from '../constants/limits';
import useServices from '../hooks/useServices';
import { getLightHex } from '../utils/lightColor';
import { interpolateLinear } from '../utils/math';
import HangingBulb from './HangingBulb';

const FADE_MS = 300;
const REDUCED_MOTION_FADE_MS = 1500;
/** One beat at the slowest tempo, which is longer than any dark phase of a burst. */
const OFF_DELAY_MS = 1500;
/** The glow at the lowest brightness. The floor limits the luminance change from beat to beat. */
const MIN_LIT_GLOW = 0.35;

function computeGlow(brightness) {
  return interpolateLinear(MIN_LIT_GLOW, 1, brightness / BRIGHTNESS_RANGE.max);
}

export default function LiveBulb({ lightId, isLive, idleColor, ...layout }) {
  const { gateway } = useServices();
  const fadeMs = useReducedMotion() ? REDUCED_MOTION_FADE_MS : FADE_MS;
  const color = useSharedValue(idleColor);
  const glow = useSharedValue(0);

  useEffect(() => {
    // Under reduced motion Reanimated would skip the fade, which turns each change into a flash.
    const fadeTo = (value) =>
      withTiming(value, { duration: fadeMs, reduceMotion: ReduceMotion.Never });

    function showLight(light) {
      if (light?.id !== lightId) return;
      color.set(fadeTo(getLightHex(light)));
      if (light.on) glow.set(fadeTo(computeGlow(light.brightness)));
      else glow.set(withDelay(OFF_DELAY_MS, fadeTo(0), ReduceMotion.Never));
    }

    if (!isLive) {
      color.set(fadeTo(idleColor));
      glow.set(fadeTo(0));
      return undefined;
    }

    showLight(gateway.getLight(lightId));
    gateway.events.on('lightChanged', showLight);
    return () => gateway.events.off('lightChanged', showLight);
  }, [color, fadeMs, gateway, glow, idleColor, isLive, lightId]);

  return <HangingBulb color={color} glow={glow} {...layout} />;
}
