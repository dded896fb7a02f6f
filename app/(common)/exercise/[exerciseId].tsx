import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { ExerciseDetail } from '@/components/exercises/ExerciseDetail';
import { NavigationHeader } from '@/components/NavigationHeader';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { UnavailableState } from '@/components/UnavailableState';
import { useExercise, useExercisesQuery } from '@/hooks/exercises/useExercises';
import { t } from '@/i18n';

export default function ExerciseScreen(): ReactNode {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const query = useExercisesQuery();
  const exercise = useExercise(exerciseId);
  return (
    <Screen header={<NavigationHeader title={t('exercises.title')} />}>
      <QueryView query={query}>
        {() =>
          exercise ? (
            <ExerciseDetail exercise={exercise} />
          ) : (
            <UnavailableState
              icon={SearchX}
              title={t('exercises.notFound')}
              message={t('common.notFound.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
