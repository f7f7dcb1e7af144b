import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS } from '../../constants/theme';

/** A decorative Material Community icon; the control around it carries the label. */
export default function Icon({ name, size = 22, color = COLORS.text }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
