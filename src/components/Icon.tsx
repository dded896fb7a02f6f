import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type TextColor, useTextColor } from '@/theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'primary' }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useTextColor(color)} strokeWidth={size < 18 ? 2.1 : 1.8} />
    </View>
  );
}
