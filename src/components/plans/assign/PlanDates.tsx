import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { addDays, getWeekRange, type IsoDate } from '@core/common/dates';
import { getStartDateRange } from '@core/plans/assignments';
import type { Plan, PlanSummary } from '@core/plans/schemas';
import { getPlanEndDate, getWorkoutDate } from '@core/training/schedule';

import type { AssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { usePlan } from '@/hooks/plans/usePlans';
import { useToday } from '@/hooks/useClock';
import { t } from '@/i18n';
import { formatFullDate, formatRelativeDate } from '@/lib/formatDate';
import { SPACING } from '@/theme';

import { Card } from '../../Card';
import { SingleChoiceChips } from '../../Chips';
import { DateTimeField } from '../../forms/DateTimeField';
import { Column, Row } from '../../Layout';
import { QueryView } from '../../QueryView';
import { Skeleton } from '../../Skeleton';
import { Text } from '../../Text';

/** The dates of the first week that has workouts, and the plan's last day. */
function DatePreview({ plan, startDate }: { plan: Plan; startDate: IsoDate }): ReactNode {
  const today = useToday();
  const plannedWeeks = new Set(plan.workouts.map(({ week }) => week));
  const emptyWeekCount = plan.weeks - plannedWeeks.size;
  const firstWeek = Math.min(...plannedWeeks);
  const workouts = plan.workouts
    .filter(({ week }) => week === firstWeek)
    .sort((left, right) => left.day - right.day);
  const endDate = getPlanEndDate({ startDate, weeks: plan.weeks });
  return (
    <Card style={styles.preview}>
      {workouts.map((workout) => (
        <Row key={workout.day} align="baseline">
          <Text variant="caption" color="tertiary" style={styles.date}>
            {formatRelativeDate(getWorkoutDate(startDate, workout), today)}
          </Text>
          <Text variant="bodyMedium">{workout.title}</Text>
        </Row>
      ))}
      <Text variant="caption" color="secondary">
        {t('plans.assign.endDate', { week: plan.weeks, date: formatFullDate(endDate) })}
      </Text>
      {emptyWeekCount > 0 && (
        <Text variant="captionMedium" color="habit">
          {t('plans.assign.emptyWeeks', { count: emptyWeekCount })}
        </Text>
      )}
    </Card>
  );
}

export function PlanDates({ form, plan }: { form: AssignPlanForm; plan: PlanSummary }): ReactNode {
  const today = useToday();
  const planQuery = usePlan(plan.id);
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const { from, to } = getStartDateRange(today);
  const presets = [
    { value: today, label: t('common.today') },
    { value: addDays(getWeekRange(today).to, 1), label: t('plans.assign.nextMonday') },
  ];
  return (
    <Column gap="xs">
      <DateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t('plans.assign.startDate')}
        hint={startDate < today ? t('plans.assign.pastStart') : undefined}
        minDate={from}
        maxDate={to}
      />
      <SingleChoiceChips
        label={t('plans.assign.startDate')}
        options={presets}
        value={startDate}
        onChange={(date) => form.setValue('startDate', date, { shouldValidate: true })}
      />
      <QueryView query={planQuery} skeleton={<Skeleton height={140} />}>
        {(savedPlan) => <DatePreview plan={savedPlan} startDate={startDate} />}
      </QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: SPACING.xs, gap: SPACING.sm },
  date: { minWidth: 80, flexShrink: 0 },
});
