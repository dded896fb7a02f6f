import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import { memo, type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { calculateTrend, type SeriesPoint } from '@core/progress/trend';

import type { ChartLayout } from '@/lib/charts/chartLayout';
import { type Tone, usePalette } from '@/theme';

const DENSE_POINT_COUNT = 150;

interface ChartSeriesProps {
  layout: ChartLayout;
  points: readonly SeriesPoint[];
  tone: Tone;
  hasTrend: boolean;
}

/** Memoized, so that moving the selection does not rebuild the paths. */
export const ChartSeries = memo(function ChartSeries({
  layout,
  points,
  tone,
  hasTrend,
}: ChartSeriesProps): ReactNode {
  const colors = usePalette()[tone];
  const gradientId = useId();
  const getX = ({ date }: SeriesPoint): number => layout.getX(date);
  const getY = ({ value }: SeriesPoint): number => layout.getY(value);

  const linePoints = hasTrend ? calculateTrend(points) : points;
  const curve = hasTrend ? curveMonotoneX : curveLinear;
  const linePath = line(getX, getY).curve(curve)(linePoints);
  const areaPath = area(getX, layout.plot.bottom, getY).curve(curve)(linePoints);
  if (!linePath || !areaPath) return null;

  // Round caps draw each short segment as a dot, so any number of points is one native view.
  const dotsPath = points
    .map((point) => `M${getX(point).toFixed(1)} ${getY(point).toFixed(1)}h0.01`)
    .join('');
  const isDense = points.length > DENSE_POINT_COUNT;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.fill} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.fill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={dotsPath}
        fill="none"
        stroke={colors.fill}
        strokeOpacity={hasTrend ? 0.5 : 1}
        strokeWidth={isDense ? 2 : 5}
        strokeLinecap="round"
      />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.text}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
});

export function PointMarker({
  layout,
  point,
  tone,
}: {
  layout: ChartLayout;
  point: SeriesPoint;
  tone: Tone;
}): ReactNode {
  const palette = usePalette();
  return (
    <Circle
      cx={layout.getX(point.date)}
      cy={layout.getY(point.value)}
      r={5.5}
      fill={palette[tone].text}
      stroke={palette.surface}
      strokeWidth={2}
    />
  );
}
