// A decorative Ionicons glyph; the control around it carries the accessible name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../constants/theme';

export function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
