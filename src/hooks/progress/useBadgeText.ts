import type { Badge } from '@core/progress/schemas';

import { t } from '@/i18n';
import { getLocalDate } from '@/lib/clock';
import { formatShortDate } from '@/lib/formatDate';
import { formatEstimate } from '@/lib/training/formatTraining';

import { useExercise } from '../exercises/useExercises';
import { useUnits } from '../useAccount';
import { useRecord } from '../useRecords';

interface BadgeText {
  title: string;
  detail: string;
  message: string;
}

export function useBadgeText({ kind, refId, valueKg, earnedAt }: Badge): BadgeText {
  const units = useUnits();
  const exercise = useExercise(refId ?? '');
  const habit = useRecord('habits', refId);
  const title = t(`progress.badges.kinds.${kind}`);
  const dateText = formatShortDate(getLocalDate(earnedAt));
  const detail = valueKg === null ? (habit?.title ?? dateText) : formatEstimate(valueKg, units);
  return {
    title: kind === 'pb' && exercise ? exercise.name : title,
    detail,
    message: t(`progress.badges.messages.${kind}`, {
      value: detail,
      habit: habit?.title ?? t('progress.badges.removedHabit'),
    }),
  };
}
