import type { ReactNode } from 'react';

import type { Exercise } from '@core/exercises/schemas';

import { ActionButton } from '../components/ActionButton';
import { ConfirmButton } from '../components/dialogs/ConfirmDialog';
import { DialogButton } from '../components/dialogs/DialogButton';
import { ExerciseDialog } from './ExerciseDialog';
import { formatCategory } from './labels';
import { setExerciseArchived } from './requests';

export function ExerciseCard({ exercise }: { exercise: Exercise }): ReactNode {
  const { name, muscleGroup, equipment, trackingType, thumbUrl } = exercise;
  return (
    <article className="card exercise-card" aria-label={name}>
      <img src={thumbUrl} alt="" loading="lazy" />
      <div>
        <h2 className="row-title">{name}</h2>
        <p className="caption">
          {[muscleGroup, equipment, trackingType].map(formatCategory).join(' · ')}
        </p>
      </div>
      <div className="actions">
        <DialogButton size="small" dialog={<ExerciseDialog exercise={exercise} />}>
          Edit
        </DialogButton>
        <ArchiveButton exercise={exercise} />
      </div>
    </article>
  );
}

function ArchiveButton({ exercise }: { exercise: Exercise }): ReactNode {
  if (exercise.isArchived)
    return (
      <ActionButton variant="ghost" onAction={() => setExerciseArchived(exercise, false)}>
        Restore
      </ActionButton>
    );
  return (
    <ConfirmButton
      label="Archive"
      title={`Archive ${exercise.name}?`}
      description="Nobody can add it to a plan or workout. Plans and logs that already have it keep its name and video."
      onSubmit={() => setExerciseArchived(exercise, true)}
    />
  );
}
