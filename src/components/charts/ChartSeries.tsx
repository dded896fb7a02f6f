import { memo, type ReactNode, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { IsoDate } from '@core/common/dates';
import { calculateTrend, type SeriesPoint } from '@core/progress/trend';

import type { ChartLayout } from '@/lib/charts/chartLayout';
import { type Tone, usePalette } from '@/theme';

function getDotDiameter(pointCount: number): number {
  if (pointCount <= 15) return 8;
  return pointCount <= 150 ? 4.5 : 2;
}

interface ChartSeriesProps {
  layout: ChartLayout;
  points: readonly SeriesPoint[];
  tone: Tone;
  hasTrend: boolean;
  incompleteDate?: IsoDate;
}

/** Memoized, so that moving the selection does not rebuild the paths. */
export const ChartSeries = memo(function ChartSeries({
  layout,
  points,
  tone,
  hasTrend,
  incompleteDate,
}: ChartSeriesProps): ReactNode {
  const colors = usePalette()[tone];
  const gradientId = useId();
  const completePoints = points.filter(({ date }) => date !== incompleteDate);
  const linePoints = hasTrend ? calculateTrend(completePoints) : completePoints;
  const [firstPoint] = linePoints;
  if (!firstPoint) return null;

  const formatPosition = ({ date, value }: SeriesPoint): string =>
    `${layout.getX(date).toFixed(1)} ${layout.getY(value).toFixed(1)}`;
  const linePath = `M${linePoints.map(formatPosition).join('L')}`;
  const areaPath = `${linePath}V${layout.plot.bottom}H${layout.getX(firstPoint.date)}Z`;
  // Round caps draw each short segment as a dot, so any number of points is one native view.
  const dotsPath = points.map((point) => `M${formatPosition(point)}h0.01`).join('');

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
        strokeWidth={getDotDiameter(points.length)}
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
