import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../../styles/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = colors.primary }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
