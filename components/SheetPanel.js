/** The panel of a Sheet: slides up when it mounts, and closes when its header is dragged down. */
import { useEffect, useLayoutEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../constants/tokens';
import { registerSheet } from './sheetRegistry';

const ENTRY_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 96;
/** In points per second. */
const CLOSE_DRAG_VELOCITY = 900;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export default function SheetPanel({ sheetId, header, onClose, children }) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  // On iOS the panel stays mounted until the modal has been dismissed.
  useLayoutEffect(() => registerSheet(sheetId), [sheetId]);

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) onClose();
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: insets.top + spacing.lg }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
});
