/**
 * Mood keeps the screen on, which would light up a bedroom. While a sleep timer runs, this covers
 * the app after a period without a touch.
 */
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import SleepOverlay from './SleepOverlay';

const INACTIVITY_TIMEOUT_MS = 30_000;

function selectCanDim({ session, moodSettings, device }) {
  return session.mode === 'mood' && moodSettings.sleepEndsAt !== null && device.isForeground;
}

export default function SleepDimmer({ children }) {
  const canDim = useSelector(selectCanDim);
  const [isDimmed, setIsDimmed] = useState(false);
  const timerRef = useRef(null);

  const restartTimer = useCallback(() => {
    clearTimeout(timerRef.current);
    if (canDim) timerRef.current = setTimeout(() => setIsDimmed(true), INACTIVITY_TIMEOUT_MS);
  }, [canDim]);

  useEffect(() => {
    restartTimer();
    return () => {
      clearTimeout(timerRef.current);
      setIsDimmed(false);
    };
  }, [restartTimer]);

  /** Returning false observes the touch and leaves it to the control under the finger. */
  function observeTouch() {
    restartTimer();
    return false;
  }

  function wakeScreen() {
    setIsDimmed(false);
    restartTimer();
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
      {/* A view that is flattened and unflattened would move the native screens to a new parent. */}
      <View collapsable={false} aria-hidden={isDimmed} style={styles.fill}>
        {children}
      </View>
      {isDimmed && <SleepOverlay onWake={wakeScreen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
