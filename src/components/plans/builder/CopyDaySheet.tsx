import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import type { DraftWorkout, PlanDraft } from '@core/plans/draft';
import { copyWorkout, findWorkout, moveWorkout } from '@core/plans/editPlan';
import { PLAN_DAYS } from '@core/plans/schemas';

import { t } from '@/i18n';

import { Button } from '../../Button';
import { MultiChoiceChips } from '../../Chips';
import { FieldFrame } from '../../forms/FieldFrame';
import { Row } from '../../Layout';
import { Notice } from '../../Notice';
import { Sheet } from '../../Sheet';
import { WeekChips } from './WeekChips';

interface CopyDaySheetProps {
  draft: PlanDraft;
  workout: DraftWorkout;
  onConfirm: (draft: PlanDraft, targetWeek: number) => void;
  onClose: () => void;
}

export function CopyDaySheet({ draft, workout, onConfirm, onClose }: CopyDaySheetProps): ReactNode {
  const [week, setWeek] = useState(workout.week);
  const [selectedDays, setSelectedDays] = useState<number[]>([]);
  const availableDays = PLAN_DAYS.filter((day) => week !== workout.week || day !== workout.day);
  const slots = availableDays
    .filter((day) => selectedDays.includes(day))
    .map((day) => ({ week, day }));
  const singleSlot = slots.length === 1 ? slots[0] : undefined;
  const replacedCount = slots.filter((slot) => findWorkout(draft, slot)).length;

  return (
    <Sheet isVisible title={t('plans.copy.title', { day: workout.day })} onClose={onClose}>
      <FieldFrame label={t('plans.copy.week')}>
        <WeekChips weekCount={draft.weeks} value={week} onChange={setWeek} />
      </FieldFrame>
      <FieldFrame label={t('plans.copy.days')}>
        <MultiChoiceChips
          label={t('plans.copy.days')}
          options={availableDays.map((day) => ({ value: day, label: t('plans.day', { day }) }))}
          values={selectedDays}
          onChange={setSelectedDays}
        />
      </FieldFrame>
      {replacedCount > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('plans.replaceWarning', { count: replacedCount })}
        />
      )}
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label={t('plans.copy.move')}
          disabled={!singleSlot}
          onPress={() => singleSlot && onConfirm(moveWorkout(draft, workout, singleSlot), week)}
        />
        <Button
          fill
          label={t('plans.copy.confirm')}
          disabled={slots.length === 0}
          onPress={() => onConfirm(copyWorkout(draft, workout, slots), week)}
        />
      </Row>
    </Sheet>
  );
}
