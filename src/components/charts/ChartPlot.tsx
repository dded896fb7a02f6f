import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { type DateRange, type IsoDate } from '@core/common/dates';
import type { SeriesPoint } from '@core/progress/trend';

import { useScrubGesture } from '@/hooks/charts/useScrubGesture';
import { t } from '@/i18n';
import { CHART_HEIGHT, createChartLayout, findNearestPoint } from '@/lib/charts/chartLayout';
import { type Tone, usePalette } from '@/theme';

import { ChartAxes, GoalLine } from './ChartAxes';
import { ChartSeries, PointMarker } from './ChartSeries';
import { ChartShading } from './ChartShading';
import { ChartTooltip } from './ChartTooltip';

export interface ChartPlotProps {
  /** Oldest first, one per date, in the displayed unit. */
  points: readonly SeriesPoint[];
  range: DateRange;
  tone: Tone;
  /** Formats a value of `points` with its unit. */
  formatValue: (value: number) => string;
  /** Draws a smoothed line over the points instead of joining them. */
  hasTrend?: boolean;
  /** The date of a total that is still growing. The line omits its point. */
  incompleteDate?: IsoDate;
  goalValue?: number;
  shading?: { label: string; dates: readonly IsoDate[] };
  width: number;
}

/** Returns the end of the goal line at which the series is farther from it. */
function getGoalLabelAnchor(points: readonly SeriesPoint[], goalValue: number): 'start' | 'end' {
  const getDistance = (index: number): number =>
    Math.abs((points.at(index)?.value ?? goalValue) - goalValue);
  return getDistance(-1) > getDistance(0) ? 'end' : 'start';
}

export function ChartPlot({
  points,
  range: { from, to },
  tone,
  formatValue,
  hasTrend = false,
  incompleteDate,
  goalValue,
  shading,
  width,
}: ChartPlotProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const layout = useMemo(() => {
    const values = points.map(({ value }) => value).concat(goalValue ?? []);
    return createChartLayout(values, { from, to }, width, fontScale);
  }, [points, goalValue, from, to, width, fontScale]);
  const gesture = useScrubGesture(
    useCallback(
      (x) => setSelectedDate(findNearestPoint(points, layout, x)?.date),
      [points, layout],
    ),
  );
  const selectedPoint = points.find(({ date }) => date === selectedDate);
  const markedPoint = selectedPoint ?? points.at(-1);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={width} height={CHART_HEIGHT}>
          {shading && <ChartShading layout={layout} dates={shading.dates} />}
          <ChartAxes layout={layout} />
          <ChartSeries
            layout={layout}
            points={points}
            tone={tone}
            hasTrend={hasTrend}
            incompleteDate={incompleteDate}
          />
          {goalValue !== undefined && (
            <GoalLine
              layout={layout}
              value={goalValue}
              label={t('progress.chart.goal', { value: formatValue(goalValue) })}
              labelAnchor={getGoalLabelAnchor(points, goalValue)}
            />
          )}
          {selectedPoint && (
            <Line
              x1={layout.getX(selectedPoint.date)}
              x2={layout.getX(selectedPoint.date)}
              y1={layout.plot.top}
              y2={layout.plot.bottom}
              stroke={palette.text.tertiary}
            />
          )}
          {markedPoint && <PointMarker layout={layout} point={markedPoint} tone={tone} />}
        </Svg>
        {selectedPoint && (
          <ChartTooltip
            layout={layout}
            point={selectedPoint}
            valueText={formatValue(selectedPoint.value)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
