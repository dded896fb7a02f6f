import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Leaf from 'lucide-react-native/icons/leaf';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';

import type { IsoDate } from '@core/common/dates';
import type { CurrentPlan } from '@core/training/currentPlan';
import type { ScheduleEntry } from '@core/training/schedule';
import { isPausedOn } from '@core/wellbeing/pauses';

import { useInterimSchedule } from '@/hooks/plans/useInterimSchedule';
import { useCurrentPlan } from '@/hooks/training/useSchedule';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatDate, formatRelativeDate } from '@/lib/formatDate';
import { formatPlanProgress } from '@/lib/training/formatTraining';

import { IconAvatar } from '../../Avatar';
import type { LucideIcon } from '../../Icon';
import { ListRow } from '../../ListRow';

interface PlanStatus {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function describePlan(
  plan: CurrentPlan,
  interimEntries: readonly ScheduleEntry[],
  isPaused: boolean,
  today: IsoDate,
): PlanStatus {
  if (plan.phase === 'finished') {
    return { icon: Flag, title: t('schedule.finished.title'), subtitle: formatPlanProgress(plan) };
  }
  if (isPaused) {
    return { icon: Pause, title: t('schedule.paused'), subtitle: t('schedule.pausedMessage') };
  }
  const nextEntry = [...interimEntries, ...plan.entries].find(
    ({ status }) => status === 'upcoming',
  );
  const subtitle = nextEntry
    ? t('schedule.next', {
        title: nextEntry.workout.title,
        date: formatRelativeDate(nextEntry.date, today),
      })
    : t('schedule.restDayMessage');
  if (plan.phase === 'running' || interimEntries.length > 0)
    return { icon: Leaf, title: t('schedule.restDay'), subtitle };
  const title = t('schedule.startsOn', { date: formatDate(plan.assignment.startDate) });
  return { icon: CalendarDays, title, subtitle };
}

/** Explains why no workout is scheduled today. */
export function PlanStatusRow({
  coachName,
  today,
}: {
  coachName: string;
  today: IsoDate;
}): ReactNode {
  const plan = useCurrentPlan();
  const interimEntries = useInterimSchedule(today);
  const isPaused = isPausedOn(useRecords('pauses'), today);
  const { icon, ...texts } = plan
    ? describePlan(plan, interimEntries, isPaused, today)
    : {
        icon: Dumbbell,
        title: t('schedule.noPlan.title'),
        subtitle: t('schedule.noPlan.summary', { name: coachName }),
      };
  return (
    <ListRow
      {...texts}
      leading={<IconAvatar icon={icon} tone="training" />}
      onPress={() => router.navigate('/plan')}
    />
  );
}
