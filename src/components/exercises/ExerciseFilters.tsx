import type { ReactNode } from 'react';

import type { ExerciseFilter } from '@core/exercises/filterExercises';
import { EQUIPMENT_TYPES, MUSCLE_GROUPS } from '@core/exercises/schemas';

import { t } from '@/i18n';
import { formatEquipment, formatMuscleGroup } from '@/lib/exercises/formatExercise';

import { SingleChoiceChips } from '../Chips';
import { Column } from '../Layout';

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export function ExerciseFilters({ filter, onChange }: ExerciseFiltersProps): ReactNode {
  return (
    <Column gap="none">
      <SingleChoiceChips
        isScrollable
        label={t('exercises.muscleGroup')}
        options={[
          { value: null, label: t('exercises.picker.allMuscleGroups') },
          ...MUSCLE_GROUPS.map((value) => ({ value, label: formatMuscleGroup(value) })),
        ]}
        value={filter.muscleGroup}
        onChange={(muscleGroup) => onChange({ ...filter, muscleGroup })}
      />
      <SingleChoiceChips
        isScrollable
        label={t('exercises.equipment')}
        options={[
          { value: null, label: t('exercises.picker.allEquipment') },
          ...EQUIPMENT_TYPES.map((value) => ({ value, label: formatEquipment(value) })),
        ]}
        value={filter.equipment}
        onChange={(equipment) => onChange({ ...filter, equipment })}
      />
    </Column>
  );
}
