import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clampValue, floorToPercent } from '@core/common/numbers';

import { createStyles, RADII, type Tone, usePalette } from '@/theme';

interface ProgressBarProps {
  /** Clamped to 0–1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone }: ProgressBarProps): ReactNode {
  return <SegmentedProgressBar fractions={[fraction]} label={label} tone={tone} />;
}

/** One segment per week, exercise or step. */
export function SegmentedProgressBar({
  fractions,
  label,
  tone = 'training',
}: Omit<ProgressBarProps, 'fraction'> & { fractions: readonly number[] }): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].fill;
  const percents = fractions.map((fraction) => floorToPercent(clampValue(fraction, 0, 1)));
  const meanPercent = Math.floor(
    percents.reduce((total, percent) => total + percent / percents.length, 0),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={meanPercent}
      style={[styles.bar, percents.length > 16 && styles.denseBar]}
    >
      {percents.map((percent, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexDirection: 'row', gap: 4 },
  denseBar: { gap: 1 },
  track: {
    flex: 1,
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.round },
}));
