import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { type CheckInInput, type CheckInMetric, RATINGS } from '@core/wellbeing/schemas';

import { t } from '@/i18n';
import { formatRatingScale } from '@/lib/wellbeing/formatWellbeing';
import { createStyles, RADII, SIZES } from '@/theme';

import { FieldFrame } from '../forms/FieldFrame';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface RatingFieldProps {
  control: Control<CheckInInput, unknown, unknown>;
  metric: CheckInMetric;
}

export function RatingField({ control, metric }: RatingFieldProps): ReactNode {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: metric });
  const label = t(`wellbeing.checkIn.metrics.${metric}`);
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} gap="sm">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === field.value}
            aria-label={t('wellbeing.checkIn.metricRating', { metric: label, rating })}
            accessibilityHint={formatRatingScale(metric)}
            onPress={() => field.onChange(rating)}
            style={[styles.option, rating === field.value && styles.selectedOption]}
          >
            <Text
              variant="rowTitle"
              align="center"
              color={rating === field.value ? 'inverse' : 'primary'}
            >
              {rating}
            </Text>
          </Touchable>
        ))}
      </Row>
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

const useStyles = createStyles((palette) => ({
  option: {
    flex: 1,
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
  selectedOption: { borderColor: palette.text.primary, backgroundColor: palette.text.primary },
}));
