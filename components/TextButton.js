/** A secondary action that looks like a link and has a full-size touch target. */
import { StyleSheet } from 'react-native';
import { maxFontScales, sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function TextButton({ label, icon, color = 'accent', style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
