import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { type DateRange, isDateInRange, type IsoDate } from '@core/common/dates';
import type { SeriesPoint } from '@core/progress/trend';

import { useScrubGesture } from '@/hooks/charts/useScrubGesture';
import { t } from '@/i18n';
import { CHART_HEIGHT, createChartLayout, findNearestPoint } from '@/lib/charts/chartLayout';
import { describeSeries } from '@/lib/charts/describeSeries';
import { createStyles, SPACING, type Tone, usePalette } from '@/theme';

import { Column } from '../Layout';
import { Text } from '../Text';
import { ChartAxes, GoalLine } from './ChartAxes';
import { ChartSeries, PointMarker } from './ChartSeries';
import { ChartShading, ShadingLegend } from './ChartShading';
import { ChartTooltip } from './ChartTooltip';

interface TimeSeriesChartProps {
  /** Names the series in the spoken summary. */
  label: string;
  /** Oldest first, one per date, in the displayed unit. Points outside `range` are ignored. */
  points: readonly SeriesPoint[];
  range: DateRange;
  tone: Tone;
  /** Formats a value of `points` with its unit. */
  formatValue: (value: number) => string;
  /** Draws a smoothed line over the points instead of joining them. */
  hasTrend?: boolean;
  goalValue?: number;
  shading?: { label: string; dates: readonly IsoDate[] };
}

/** Returns the end of the goal line at which the series is farther from it. */
function getGoalLabelAnchor(points: readonly SeriesPoint[], goalValue: number): 'start' | 'end' {
  const getDistance = (index: number): number =>
    Math.abs((points.at(index)?.value ?? goalValue) - goalValue);
  return getDistance(-1) > getDistance(0) ? 'end' : 'start';
}

function ChartPlot({
  points,
  range: { from, to },
  tone,
  formatValue,
  hasTrend = false,
  goalValue,
  shading,
  width,
}: TimeSeriesChartProps & { width: number }): ReactNode {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const layout = useMemo(() => {
    const values = points.map(({ value }) => value).concat(goalValue ?? []);
    return createChartLayout(values, { from, to }, width);
  }, [points, goalValue, from, to, width]);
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
          <ChartSeries layout={layout} points={points} tone={tone} hasTrend={hasTrend} />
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

/** A line chart on a true time axis, as wide as its parent. Place it on a `Card`. */
export function TimeSeriesChart(props: TimeSeriesChartProps): ReactNode {
  const {
    label,
    points,
    range: { from, to },
    formatValue,
    goalValue,
    shading,
  } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const visiblePoints = useMemo(
    () => points.filter(({ date }) => isDateInRange(date, { from, to })),
    [points, from, to],
  );
  const summary = describeSeries(label, visiblePoints, formatValue);

  return (
    <Column gap="xs">
      <View
        accessible
        role="img"
        aria-label={
          goalValue === undefined
            ? summary
            : t('progress.chart.summaryWithGoal', { summary, value: formatValue(goalValue) })
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && <ChartPlot {...props} key={from} points={visiblePoints} width={width} />}
        {visiblePoints.length === 0 && (
          <Text variant="caption" color="tertiary" style={styles.emptyMessage}>
            {t('progress.chart.empty')}
          </Text>
        )}
      </View>
      {shading?.dates.some((date) => isDateInRange(date, { from, to })) && (
        <ShadingLegend label={shading.label} />
      )}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  chart: { height: CHART_HEIGHT },
  emptyMessage: {
    position: 'absolute',
    top: '42%',
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.surface,
  },
}));
