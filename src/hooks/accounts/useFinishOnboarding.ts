import { useState } from 'react';
import type * as z from 'zod';

import type { BodySize, Identity } from '@core/accounts/onboarding';
import type { goalInputSchema } from '@core/progress/schemas';

import { getToday } from '@/lib/clock';
import { createId } from '@/lib/ids';

import { useUpdateProfile } from '../useAccount';
import { useRecordActions } from '../useRecordActions';

export type FirstGoal = z.output<typeof goalInputSchema>;

interface OnboardingAnswers {
  identity: Identity;
  bodySize: BodySize;
  goal: FirstGoal;
}

/** Returns a function that saves the answers. The ids are stable, so a retry adds no duplicate. */
export function useFinishOnboarding(): (answers: OnboardingAnswers) => Promise<void> {
  const { saveEdits } = useRecordActions();
  const updateProfile = useUpdateProfile();
  const [measurementId] = useState(createId);
  const [goalId] = useState(createId);

  return async ({ identity, bodySize, goal }) => {
    await saveEdits([
      {
        collection: 'measurements',
        record: { id: measurementId, date: getToday(), weightKg: bodySize.weightKg },
      },
      { collection: 'goals', record: { id: goalId, ...goal } },
    ]);
    // Last, because a complete profile ends onboarding.
    await updateProfile({ ...identity, heightCm: bodySize.heightCm });
  };
}
