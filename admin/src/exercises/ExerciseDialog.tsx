import type { ReactNode } from 'react';
import * as z from 'zod';

import { type NewExercise, newExerciseSchema } from '@core/admin/exercises';
import {
  EQUIPMENT_TYPES,
  type Exercise,
  MUSCLE_GROUPS,
  TRACKING_TYPES,
} from '@core/exercises/schemas';

import { FormDialog } from '../components/dialogs/FormDialog';
import { CheckboxField, SelectField, TextField } from '../components/Fields';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { CategoryOptions } from './CategoryOptions';
import { ExerciseFileFields } from './ExerciseFileFields';
import { saveExercise } from './requests';
import { useFileUpload } from './useFileUpload';

const CUE_INDEXES = [0, 1, 2];
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

const optionalCueSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(newExerciseSchema.shape.cues.element.optional());

const exerciseFormSchema = newExerciseSchema.extend({
  cues: z.array(optionalCueSchema).transform((cues) => cues.filter((cue) => cue !== undefined)),
});

const NEW_EXERCISE_VALUES = {
  name: '',
  muscleGroup: 'quads',
  equipment: 'bodyweight',
  trackingType: 'reps',
  isPerSide: false,
  videoUrl: '',
  thumbUrl: '',
} as const;

interface ExerciseDialogProps {
  /** Undefined adds an exercise. */
  exercise?: Exercise;
  onSaved?: (fields: NewExercise) => void;
}

export function ExerciseDialog({ exercise, onSaved }: ExerciseDialogProps): ReactNode {
  const form = useSchemaForm(exerciseFormSchema, {
    ...(exercise ?? NEW_EXERCISE_VALUES),
    cues: CUE_INDEXES.map((index) => exercise?.cues[index] ?? ''),
  });
  const videoUpload = useFileUpload('video', (url) =>
    form.setValue('videoUrl', url, SET_VALUE_OPTIONS),
  );
  const thumbnailUpload = useFileUpload('thumbnail', (url) =>
    form.setValue('thumbUrl', url, SET_VALUE_OPTIONS),
  );

  async function submitExercise(fields: NewExercise): Promise<string> {
    const message = await saveExercise(exercise?.id, fields);
    onSaved?.(fields);
    return message;
  }

  return (
    <FormDialog
      title={exercise ? `Edit ${exercise.name}` : 'Add an exercise'}
      submitLabel="Save"
      isWide
      isUploading={videoUpload.progress !== null || thumbnailUpload.progress !== null}
      form={form}
      onSubmit={submitExercise}
    >
      <div className="exercise-form">
        <div className="stack">
          <TextField name="name" label="Name" />
          <div className="field-row">
            <SelectField name="muscleGroup" label="Muscle group">
              <CategoryOptions categories={MUSCLE_GROUPS} />
            </SelectField>
            <SelectField name="equipment" label="Equipment">
              <CategoryOptions categories={EQUIPMENT_TYPES} />
            </SelectField>
          </div>
          {!exercise && (
            <SelectField
              name="trackingType"
              label="Counted in"
              hint="Plans and logs rely on this, so it can't be changed later."
            >
              <CategoryOptions categories={TRACKING_TYPES} />
            </SelectField>
          )}
          {CUE_INDEXES.map((index) => (
            <TextField
              key={index}
              name={`cues.${index}`}
              label={`Cue ${index + 1}`}
              placeholder="Optional"
            />
          ))}
          <CheckboxField name="isPerSide" label="Done on each side" />
        </div>
        <ExerciseFileFields videoUpload={videoUpload} thumbnailUpload={thumbnailUpload} />
      </div>
    </FormDialog>
  );
}
