import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import type { IsoDate } from '@core/common/dates';
import { clampValue } from '@core/common/numbers';

import type { ChartLayout } from '@/lib/charts/chartLayout';
import { createStyles, usePalette } from '@/theme';

import { Row } from '../Layout';
import { Text } from '../Text';

export function ChartShading({
  layout,
  dates,
}: {
  layout: ChartLayout;
  dates: readonly IsoDate[];
}): ReactNode {
  const { plot, dayWidth, getX } = layout;
  const bands = dates.map((date) => {
    const x = getX(date);
    const left = clampValue(x - dayWidth / 2, plot.left, plot.right);
    const right = clampValue(x + dayWidth / 2, plot.left, plot.right);
    return `M${left} ${plot.top}H${right}V${plot.bottom}H${left}Z`;
  });
  return <Path d={bands.join('')} fill={usePalette().training.tint} />;
}

export function ShadingLegend({ label }: { label: string }): ReactNode {
  return (
    <Row gap="sm" justify="center">
      <View style={useStyles().swatch} />
      <Text variant="tag" color="tertiary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  swatch: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderColor: `${palette.training.fill}60`,
    borderRadius: 3,
    backgroundColor: palette.training.tint,
  },
}));
