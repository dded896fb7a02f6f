import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CHECK_IN_METRICS, type CheckIn, RATINGS } from '@core/wellbeing/schemas';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';

import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function CheckInCard({
  checkIn,
  dateLabel,
}: {
  checkIn: CheckIn;
  dateLabel: string;
}): ReactNode {
  const metricStyle = useIsLargeText() ? styles.halfWidthMetric : styles.metric;
  return (
    <Card>
      <Text variant="label" color="body">
        {dateLabel}
      </Text>
      <Row wrap gap="sm">
        {CHECK_IN_METRICS.map((metric) => (
          <Column key={metric} accessible gap="none" style={metricStyle}>
            <Text variant="caption" color="tertiary">
              {t(`wellbeing.checkIn.metrics.${metric}`)}
            </Text>
            <Text variant="numberMedium">
              {checkIn[metric]}
              <Text variant="caption" color="tertiary">{` / ${RATINGS.length}`}</Text>
            </Text>
          </Column>
        ))}
      </Row>
      {checkIn.note ? <Text color="secondary">{checkIn.note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  halfWidthMetric: { flexGrow: 1, flexBasis: '40%' },
});
