/** Strobes while it is held. It lights up steadily, because the screen itself must never flash. */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { colors, maxFontScales, radii, spacing } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { selectBaseMode, selectIsPaused } from '../../store/selectors';
import { holdStrobe, releaseStrobe, startMode, stopMode } from '../../store/thunks/sessionThunks';
import AppText from '../AppText';
import Icon from '../Icon';
import ColorDisc from './ColorDisc';
import RadialGlow from './RadialGlow';

const DIAMETER = 172;
const RING_WIDTH = 6;
const LIT_RING_WIDTH = 10;
const PRESSED_SCALE = 0.95;
const PRESS_TIMING = { duration: 120 };
/** A finger that moves within this time scrolls the page and starts no strobe. */
const HOLD_DELAY_MS = 150;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function selectLabelKey(state) {
  if (state.session.mode !== 'strobe') return 'strobe.hold';
  if (selectBaseMode(state) !== 'strobe') return 'strobe.release';
  return selectIsPaused(state) ? 'mode.paused' : 'strobe.running';
}

export default function HoldButton({ ringColors, isLit, disabled }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const isRunning = useSelector((state) => state.session.mode === 'strobe');
  const labelKey = useSelector(selectLabelKey);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Unlike LongPress, Pan stays active when the held finger drifts.
  const holdGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('holdToStrobe')
        .enabled(!disabled)
        .activateAfterLongPress(HOLD_DELAY_MS)
        .runOnJS(true)
        .onBegin(() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING)))
        .onStart(() => {
          haptics.playImpact();
          dispatch(holdStrobe());
        })
        // onFinalize also follows a cancelled or failed gesture.
        .onFinalize(() => {
          scale.set(withTiming(1, PRESS_TIMING));
          dispatch(releaseStrobe());
        }),
    [disabled, dispatch, haptics, scale],
  );

  // A screen reader's double tap cannot be held, so it toggles.
  const toggleStrobe = () => dispatch(isRunning ? stopMode() : startMode('strobe'));

  return (
    <GestureDetector gesture={holdGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={translate(labelKey)}
        aria-disabled={disabled}
        accessibilityHint={translate('strobe.holdHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={toggleStrobe}
        onAccessibilityTap={toggleStrobe}
        style={[disabled && styles.disabled, scaleStyle]}
      >
        <ColorDisc {...ringColors} size={DIAMETER} />
        <View style={[styles.face, isLit && styles.litFace]}>
          <RadialGlow color={isLit ? colors.accentDim : colors.track} opacity={0.7} />
          <Icon name="flash" size={60} color={isLit ? 'accent' : 'textPrimary'} />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScales.compact}>
            {translate(labelKey)}
          </AppText>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  face: {
    position: 'absolute',
    inset: RING_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  litFace: { inset: LIT_RING_WIDTH },
});
