import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDateInRange } from '@core/common/dates';

import { t } from '@/i18n';
import { CHART_HEIGHT } from '@/lib/charts/chartLayout';
import { describeSeries } from '@/lib/charts/describeSeries';
import { createStyles, SPACING } from '@/theme';

import { Column } from '../Layout';
import { Text } from '../Text';
import { ChartPlot, type ChartPlotProps } from './ChartPlot';
import { ShadingLegend } from './ChartShading';

interface TimeSeriesChartProps extends Omit<ChartPlotProps, 'width'> {
  /** Names the series in the spoken summary. */
  label: string;
}

/** A line chart of the `points` within `range`, as wide as its parent. Place it on a `Card`. */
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
          <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
            <Text variant="caption" color="tertiary" align="center" style={styles.emptyMessage}>
              {t('progress.chart.empty')}
            </Text>
          </Column>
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
  emptyMessage: { paddingHorizontal: SPACING.md, backgroundColor: palette.surface },
}));
