import Feather from '@expo/vector-icons/Feather';

import type { ColorRole } from './theme';
import { useColors } from './use-theme';

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = Readonly<{ name: IconName; color?: ColorRole; size?: number }>;

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'brand', size = 20 }: IconProps) {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
