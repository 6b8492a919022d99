/**
 * The base of every control: a Pressable that shows its pressed and disabled states. While
 * `isBusy`, it ignores presses and keeps its contrast.
 */
import { Pressable, StyleSheet } from 'react-native';

export default function Touchable({ role = 'button', disabled, isBusy, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
