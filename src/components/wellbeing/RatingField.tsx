import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { type CheckInInput, type CheckInMetric, RATINGS } from '@core/wellbeing/schemas';

import { useScrollToInvalidField } from '@/hooks/useScrollToInvalidField';
import { t } from '@/i18n';
import { formatRatingScale } from '@/lib/wellbeing/formatWellbeing';

import { FieldFrame } from '../forms/FieldFrame';
import { NumberScale } from '../forms/NumberScale';
import { Row } from '../Layout';
import { Text } from '../Text';

interface RatingFieldProps {
  control: Control<CheckInInput, unknown, unknown>;
  metric: CheckInMetric;
}

export function RatingField({ control, metric }: RatingFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: metric });
  const frameRef = useScrollToInvalidField(field.ref);
  const label = t(`wellbeing.checkIn.metrics.${metric}`);
  return (
    <FieldFrame ref={frameRef} label={label} error={fieldState.error?.message}>
      <NumberScale
        label={label}
        options={RATINGS}
        value={field.value}
        getOptionLabel={(rating) => t('wellbeing.checkIn.metricRating', { metric: label, rating })}
        accessibilityHint={formatRatingScale(metric)}
        onSelect={field.onChange}
      />
      <Row aria-hidden justify="space-between">
        <Text variant="caption" color="tertiary">
          {t(`wellbeing.checkIn.minLabels.${metric}`)}
        </Text>
        <Text variant="caption" color="tertiary">
          {t(`wellbeing.checkIn.maxLabels.${metric}`)}
        </Text>
      </Row>
    </FieldFrame>
  );
}
