/** A short remark behind a small icon. `iconColor` and `color` are keys of `colors`. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function Footnote({
  icon = 'information-outline',
  color = 'textMuted',
  iconColor = color,
  text,
  style,
}) {
  return (
    <View style={[styles.footnote, style]}>
      <Icon name={icon} size={18} color={iconColor} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  text: { flex: 1 },
});
