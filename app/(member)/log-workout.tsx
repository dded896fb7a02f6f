import type { ReactNode } from 'react';

import { WorkoutLogger } from '@/components/training/logger/WorkoutLogger';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useRetainedDraft } from '@/hooks/training/useWorkoutDraft';

export default function LogWorkoutScreen(): ReactNode {
  const draft = useRetainedDraft();
  return draft ? <WorkoutLogger draft={draft} /> : <WorkoutNotFound />;
}
