import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { clampValue } from '@core/common/numbers';

import { type Tone, usePalette } from '@/theme';

interface ProgressRingProps {
  /** Clamped to 0–1. */
  fraction: number;
  /** Spoken in place of the children, so it includes the value. */
  label: string;
  size: number;
  strokeWidth: number;
  tone?: Tone;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  label,
  size,
  strokeWidth,
  tone = 'neutral',
  children,
}: ProgressRingProps): ReactNode {
  const palette = usePalette();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={palette[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[circumference * clampValue(fraction, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
