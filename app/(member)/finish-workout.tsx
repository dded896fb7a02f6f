import type { ReactNode } from 'react';

import { FinishWorkoutForm } from '@/components/training/finish/FinishWorkoutForm';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useRetainedDraft } from '@/hooks/training/useWorkoutDraft';

export default function FinishWorkoutScreen(): ReactNode {
  const draft = useRetainedDraft();
  return draft ? <FinishWorkoutForm draft={draft} /> : <WorkoutNotFound />;
}
