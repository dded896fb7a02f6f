import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useStartWorkout } from '@/hooks/training/useStartWorkout';
import { useWorkoutInProgress } from '@/hooks/training/useWorkoutDraft';
import { t } from '@/i18n';
import { openLogger } from '@/lib/training/trainingRoutes';

import { Button } from '../../Button';

/** Starts an unplanned workout, or resumes the workout in progress. */
export function LogWorkoutButton({ label }: { label: string }): ReactNode {
  const startWorkout = useStartWorkout();
  return useWorkoutInProgress() ? (
    <Button icon={Play} label={t('schedule.resumeWorkout')} onPress={openLogger} />
  ) : (
    <Button variant="secondary" icon={Plus} label={label} onPress={() => startWorkout(null)} />
  );
}
