import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { ClientSummary } from '@core/coaching/schemas';
import { addDays, getWeekRange, type IsoDate } from '@core/common/dates';
import { getStartDateRange } from '@core/plans/assignments';
import type { Plan, PlanSummary } from '@core/plans/schemas';
import { getPlanEndDate, getWorkoutDate } from '@core/training/schedule';

import type { AssignPlanForm } from '@/hooks/plans/useAssignPlanForm';
import { usePlan } from '@/hooks/plans/usePlans';
import { useToday } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { t } from '@/i18n';
import { formatFullDate, formatRelativeDate } from '@/lib/formatDate';
import { getDateAfterPlans } from '@/lib/plans/assignOptions';
import { SPACING } from '@/theme';

import { Card } from '../../Card';
import { type Option, SingleChoiceChips } from '../../Chips';
import { DateTimeField } from '../../forms/DateTimeField';
import { Column, Row } from '../../Layout';
import { QueryView } from '../../QueryView';
import { Skeleton } from '../../Skeleton';
import { Text } from '../../Text';

/** The dates of the first week that has workouts, and the plan's last day. */
function DatePreview({ plan, startDate }: { plan: Plan; startDate: IsoDate }): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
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
        <Row key={workout.day} align="baseline" style={isLargeText && styles.stackedRow}>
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

interface PlanDatesProps {
  form: AssignPlanForm;
  plan: PlanSummary;
  /** The selected clients. */
  clients: readonly ClientSummary[];
}

/** Lists each date once, because every chip with the chosen date would be selected. */
function listStartPresets(clients: readonly ClientSummary[], today: IsoDate): Option<IsoDate>[] {
  const labelsByDate = new Map([
    [today, t('common.today')],
    [addDays(getWeekRange(today).to, 1), t('plans.assign.nextMonday')],
  ]);
  const dateAfterPlans = getDateAfterPlans(clients);
  if (dateAfterPlans)
    labelsByDate.set(dateAfterPlans, t('plans.assign.afterPlans', { count: clients.length }));
  return [...labelsByDate].map(([value, label]) => ({ value, label }));
}

export function PlanDates({ form, plan, clients }: PlanDatesProps): ReactNode {
  const today = useToday();
  const planQuery = usePlan(plan.id);
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const { from, to } = getStartDateRange(today);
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
        options={listStartPresets(clients, today)}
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
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  date: { minWidth: 80, flexShrink: 0 },
});
