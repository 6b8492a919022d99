import { useEffect, useEffectEvent } from 'react';
import useIsScreenVisible from './useIsScreenVisible';
import useServices from './useServices';

/**
 * Calls `onEvent` for each of Disco's `eventName` events while the screen is visible. They come up
 * to 20 times a second, so `onEvent` should write to shared values and never to React state.
 */
export default function useLiveEvent(eventName, onEvent) {
  const { liveEvents } = useServices();
  const isVisible = useIsScreenVisible();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    if (!isVisible) return undefined;
    liveEvents.on(eventName, handleEvent);
    return () => liveEvents.off(eventName, handleEvent);
  }, [eventName, isVisible, liveEvents]);
}
