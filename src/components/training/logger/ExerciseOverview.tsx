import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';

import type { WorkoutDraft } from '@core/training/draft/workoutDraft';

import { useLoggerActions } from '@/hooks/training/useLoggerActions';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/joinDetails';
import { formatSupersetPosition } from '@/lib/training/formatTraining';

import { Button } from '../../Button';
import { ListCard } from '../../Card';
import { Sheet } from '../../Sheet';
import { DraftExerciseRow } from './DraftExerciseRow';

/** A button that lists the workout's exercises, so that she can take them in any order. */
export function ExerciseOverview({
  draft: { exercises, activeIndex },
}: {
  draft: WorkoutDraft;
}): ReactNode {
  const { selectExercise } = useLoggerActions();
  const [isVisible, setIsVisible] = useState(false);
  const title = t('training.logger.allExercises');
  return (
    <>
      <Button
        fill
        isCompact
        variant="secondary"
        icon={List}
        label={title}
        onPress={() => setIsVisible(true)}
      />
      <Sheet title={title} isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <ListCard>
          {exercises.map((exercise, index) => (
            <DraftExerciseRow
              key={index}
              exercise={exercise}
              overline={joinDetails(
                index === activeIndex && t('training.logger.current'),
                formatSupersetPosition(exercises, exercise),
              )}
              onPress={() => {
                setIsVisible(false);
                selectExercise(index);
              }}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}
