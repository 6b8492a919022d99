/** Text in one of the token styles. `variant` is a key of `textStyles`, `color` one of `colors`. */
import { Text } from 'react-native';
import { colors, maxFontScales, textStyles } from '../constants/tokens';

const COMPACT_VARIANTS = ['display', 'title', 'heading', 'badge'];

export default function AppText({ variant = 'body', color = 'textPrimary', style, ...textProps }) {
  const isCompact = COMPACT_VARIANTS.includes(variant);
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : maxFontScales.regular}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
