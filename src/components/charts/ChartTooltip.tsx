import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { clampValue } from '@core/common/numbers';
import type { SeriesPoint } from '@core/progress/trend';

import { type ChartLayout, MAX_LABEL_SCALE } from '@/lib/charts/chartLayout';
import { formatShortDate } from '@/lib/formatDate';
import { createStyles, RADII, SPACING } from '@/theme';

import { Text } from '../Text';

interface ChartTooltipProps {
  layout: ChartLayout;
  point: SeriesPoint;
  valueText: string;
}

/** Appears above `point`, or below it when the point is near the top of the chart. */
export function ChartTooltip({ layout, point, valueText }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const y = layout.getY(point.value);
  const left = clampValue(layout.getX(point.date) - width / 2, 0, layout.plot.right - width);
  const top = y > height + SPACING.md ? 0 : y + SPACING.md;
  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[
        styles.tooltip,
        {
          maxWidth: layout.plot.right,
          opacity: width === 0 ? 0 : 1,
          transform: [{ translateX: left }, { translateY: top }],
        },
      ]}
    >
      <Text variant="numberSmall" color="inverse" isTabular maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {valueText}
      </Text>
      <Text variant="tag" color="inverse" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {formatShortDate(point.date)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  tooltip: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: palette.text.primary,
    pointerEvents: 'none',
  },
}));
