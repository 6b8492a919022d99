/** The dimmed screen. It stays until the finger lifts, so the touch activates nothing beneath it. */
import { StatusBar } from 'expo-status-bar';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../constants/tokens';
import useCountdown from '../../hooks/useCountdown';
import { translate } from '../../i18n';
import AppText from '../AppText';
import Icon from '../Icon';

const DIM_ANIMATION = FadeIn.duration(1000);

export default function SleepOverlay({ onWake }) {
  const time = useCountdown(useSelector((state) => state.moodSettings.sleepEndsAt));
  const isFadingOut = useSelector((state) => state.modeStatus.isFadingOut);
  const text = isFadingOut ? translate('mood.fadingOut') : translate('mood.offIn', { time });

  return (
    <Animated.View entering={DIM_ANIMATION} style={StyleSheet.absoluteFill}>
      <StatusBar hidden style="light" />
      <Pressable
        role="button"
        aria-label={translate('mood.wakeScreen')}
        aria-valuetext={text}
        onPress={onWake}
        style={styles.screen}
      >
        <View style={styles.content}>
          <Icon name="moon-waning-crescent" size={32} color="textMuted" />
          <AppText variant="display" color="textMuted" style={styles.countdown}>
            {text}
          </AppText>
        </View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.black },
  // The lowest opacity at which the text keeps a contrast of 4.5:1.
  content: { alignItems: 'center', gap: spacing.lg, opacity: 0.76 },
  countdown: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
