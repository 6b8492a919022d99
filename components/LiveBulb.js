/**
 * A HangingBulb that follows a real light while `isLive`, without a React render per change.
 * The screen must never strobe, so every change is a fade and a short dark phase is not shown.
 */
import { useEffect } from 'react';
import {
  Easing,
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
/** Both platforms rebuild a box shadow at each change, so a fade has 30 steps a second, not 120. */
const FADE_STEP_MS = 1000 / 30;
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
    const timing = {
      duration: fadeMs,
      easing: Easing.steps(Math.round(fadeMs / FADE_STEP_MS)),
      // Under reduced motion Reanimated would skip the fade, which turns each change into a flash.
      reduceMotion: ReduceMotion.Never,
    };
    const createFade = (value) => withTiming(value, timing);

    function showLight(light) {
      if (light?.id !== lightId) return;
      color.set(createFade(getLightHex(light)));
      if (light.on) glow.set(createFade(computeGlow(light.brightness)));
      else glow.set(withDelay(OFF_DELAY_MS, createFade(0), ReduceMotion.Never));
    }

    if (!isLive) {
      color.set(createFade(idleColor));
      glow.set(createFade(0));
      return undefined;
    }

    showLight(gateway.getLight(lightId));
    gateway.events.on('lightChanged', showLight);
    return () => gateway.events.off('lightChanged', showLight);
  }, [color, fadeMs, gateway, glow, idleColor, isLive, lightId]);

  return <HangingBulb color={color} glow={glow} {...layout} />;
}
