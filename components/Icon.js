/** A decorative icon; the control around it carries the label. `color` is a token key or a color. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../constants/tokens';

export default function Icon({ name, size = 20, color = 'textPrimary' }) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />
  );
}
