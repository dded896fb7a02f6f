import type { ReactNode } from 'react';

import { type CurrentPlan, listWeekFractions } from '@core/training/currentPlan';

import { t } from '@/i18n';
import { formatPlanProgress } from '@/lib/training/formatTraining';

import { Card } from '../../Card';
import { Row } from '../../Layout';
import { SegmentedProgressBar } from '../../ProgressBar';
import { Text } from '../../Text';

export function PlanProgressCard({ plan, week }: { plan: CurrentPlan; week: number }): ReactNode {
  return (
    <Card>
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Row accessible gap="sm" align="baseline">
          <Text variant="heading">{t('schedule.week', { week })}</Text>
          <Text variant="captionMedium" color="tertiary">
            {t('schedule.ofWeeks', { count: plan.assignment.weeks })}
          </Text>
        </Row>
        <Text variant="caption" color="tertiary">
          {formatPlanProgress(plan)}
        </Text>
      </Row>
      <SegmentedProgressBar
        fractions={listWeekFractions(plan)}
        label={t('schedule.planProgress')}
      />
    </Card>
  );
}
