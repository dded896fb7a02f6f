import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';

import { isDateInRange } from '@core/common/dates';
import { getInterimRange } from '@core/plans/interimSchedule';
import { getMoveRange } from '@core/training/currentPlan';
import type { ScheduleEntry } from '@core/training/schedule';

import { useRescheduleWorkout } from '@/hooks/training/useRescheduleWorkout';
import { useToday } from '@/hooks/useClock';
import { useRecord, useRecordSelector } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { ActionSheet, type SheetAction } from '../../ActionSheet';
import { IconButton } from '../../IconButton';
import { PickerDialog } from '../../PickerDialog';

/** Moves, skips or restores a workout that has no log. */
export function RescheduleButton({
  entry: { workout, date, status },
}: {
  entry: ScheduleEntry;
}): ReactNode {
  const today = useToday();
  const assignment = useRecord('planAssignments', workout.assignmentId);
  const { moveWorkout, skipWorkout, restoreWorkout } = useRescheduleWorkout(workout);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const interimRange = useRecordSelector((records) => getInterimRange(records, today));
  const moveRange = assignment && (getMoveRange(assignment, today) ?? interimRange);
  const title = t('schedule.actions.title');
  const moveLabel = t('schedule.actions.move');

  const actions: SheetAction[] = [];
  if (moveRange?.from === today && date !== today) {
    const label = t('schedule.actions.moveToToday');
    actions.push({ icon: CalendarCheck, label, onPress: () => moveWorkout(today) });
  }
  if (moveRange) {
    actions.push({
      icon: CalendarClock,
      label: moveLabel,
      onPress: () => setIsPickerVisible(true),
    });
  }
  actions.push(
    status === 'skipped'
      ? { icon: Undo2, label: t('schedule.actions.restore'), onPress: restoreWorkout }
      : { icon: SkipForward, label: t('schedule.actions.skip'), onPress: skipWorkout },
  );

  return (
    <>
      <IconButton icon={CalendarClock} label={title} onPress={() => setIsMenuVisible(true)} />
      <ActionSheet
        title={title}
        isVisible={isMenuVisible}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
      {isPickerVisible && moveRange && (
        <PickerDialog
          mode="date"
          title={moveLabel}
          initialValue={isDateInRange(date, moveRange) ? date : moveRange.from}
          minDate={moveRange.from}
          maxDate={moveRange.to}
          onConfirm={moveWorkout}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
