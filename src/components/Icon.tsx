import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampValue } from '@core/common/numbers';

import { MAX_FONT_SCALES, type TextColor, useTextColor } from '@/theme';

export type { LucideIcon };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: TextColor;
  /** Ignores the system's font size, for an icon inside a shape of a fixed size. */
  isFixedSize?: boolean;
}

/** Decorative: the enclosing control or text carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  isFixedSize,
}: IconProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scale = isFixedSize ? 1 : clampValue(fontScale, 1, MAX_FONT_SCALES.icon);
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={useTextColor(color)} strokeWidth={size < 18 ? 2.1 : 1.8} />
    </View>
  );
}
