import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FollowAlongPlayer } from '@/components/training/followAlong/FollowAlongPlayer';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useRecord } from '@/hooks/useRecords';

export default function FollowAlongScreen(): ReactNode {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const workout = useRecord('scheduledWorkouts', workoutId);
  return workout ? <FollowAlongPlayer workout={workout} /> : <WorkoutNotFound />;
}
