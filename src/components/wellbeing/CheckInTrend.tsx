import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHECK_IN_METRICS,
  type CheckIn,
  type CheckInMetric,
  RATINGS,
} from '@core/wellbeing/schemas';

import { t } from '@/i18n';
import { formatRatingScale } from '@/lib/wellbeing/formatWellbeing';
import { type Tone, usePalette } from '@/theme';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

/** The tone separates the metrics where a high rating is good from those where it is not. */
const METRIC_TONES: Record<CheckInMetric, Tone> = {
  energy: 'nutrition',
  sleep: 'nutrition',
  stress: 'habit',
  soreness: 'habit',
};

function MetricTrend({
  metric,
  checkIns,
}: {
  metric: CheckInMetric;
  checkIns: readonly CheckIn[];
}): ReactNode {
  const { fill, tint } = usePalette()[METRIC_TONES[metric]];
  const label = t(`wellbeing.checkIn.metrics.${metric}`);
  const ratings = checkIns.map((checkIn) => checkIn[metric]);
  return (
    <Column
      accessible
      role="img"
      aria-label={t('wellbeing.checkIn.trendLabel', { metric: label, ratings: ratings.join(', ') })}
      gap="xs"
    >
      <Row wrap gap="none" justify="space-between">
        <Text variant="rowTitle">{label}</Text>
        <Text variant="caption" color="tertiary">
          {formatRatingScale(metric)}
        </Text>
      </Row>
      <Row gap="xs">
        {ratings.map((rating, index) => (
          <Column key={index} fill gap="none" style={styles.column}>
            <View style={[styles.track, { backgroundColor: tint }]}>
              <View style={{ flex: rating / RATINGS.length, backgroundColor: fill }} />
            </View>
            <Text variant="tag" color="secondary" align="center">
              {rating}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** One bar chart per metric. `checkIns` is ordered oldest first. */
export function CheckInTrend({ checkIns }: { checkIns: readonly CheckIn[] }): ReactNode {
  return (
    <Card>
      {CHECK_IN_METRICS.map((metric) => (
        <MetricTrend key={metric} metric={metric} checkIns={checkIns} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 64 },
  track: { height: 35, justifyContent: 'flex-end', borderRadius: 4, overflow: 'hidden' },
});
