import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../../theme/theme.js';

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'primary' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
