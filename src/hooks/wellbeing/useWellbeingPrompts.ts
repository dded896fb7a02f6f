import { isCheckInDue } from '@core/wellbeing/checkIns';
import { INTAKE_ID } from '@core/wellbeing/schemas';

import { getLocalDate } from '@/lib/clock';

import { useUser } from '../useAccount';
import { useToday } from '../useClock';
import { useRecordSelector } from '../useRecords';

interface WellbeingPrompts {
  /** True if she got a coach before she answered the intake, until her first plan. */
  hasIntakePrompt: boolean;
  /** True while a check-in is due, and for the rest of the day on which she saves it. */
  hasCheckInPrompt: boolean;
  hasCyclePrompt: boolean;
  todayCheckInId: string | undefined;
}

export function useWellbeingPrompts(): WellbeingPrompts {
  const today = useToday();
  const { coachId, createdAt, isCycleLogEnabled } = useUser();
  return useRecordSelector((records) => {
    const hasCoach = coachId !== null;
    const [todayCheckIn] = records.listInRange('checkIns', { from: today, to: today });
    const isDue = isCheckInDue(records, getLocalDate(createdAt), today);
    return {
      hasIntakePrompt:
        hasCoach &&
        !records.get('intakes', INTAKE_ID) &&
        records.list('planAssignments').length === 0,
      hasCheckInPrompt: hasCoach && (isDue || todayCheckIn !== undefined),
      hasCyclePrompt: isCycleLogEnabled,
      todayCheckInId: todayCheckIn?.id,
    };
  });
}
