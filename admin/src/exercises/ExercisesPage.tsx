import { Archive, Plus, SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { EMPTY_EXERCISE_FILTER, filterExercises } from '@core/exercises/filterExercises';
import { type Exercise, MUSCLE_GROUPS } from '@core/exercises/schemas';

import { Button } from '../components/Button';
import { DialogButton } from '../components/dialogs/DialogButton';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';
import { QueryView } from '../components/QueryView';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import { CategoryOptions } from './CategoryOptions';
import { ExerciseCard } from './ExerciseCard';
import { ExerciseDialog } from './ExerciseDialog';
import { useExercises } from './requests';

const ARCHIVE_OPTIONS = [
  { value: false, label: 'In use' },
  { value: true, label: 'Archived' },
];

export function ExercisesPage(): ReactNode {
  const exercisesQuery = useExercises();
  const [filter, setFilter] = useState(EMPTY_EXERCISE_FILTER);
  const { isArchived } = filter;

  function filterByName({ name }: Pick<Exercise, 'name'>): void {
    setFilter({ ...EMPTY_EXERCISE_FILTER, searchText: name });
  }

  function renderLibrary(library: Exercise[]): ReactNode {
    if (isArchived && !library.some((exercise) => exercise.isArchived))
      return (
        <EmptyState
          icon={Archive}
          title="Nothing is archived"
          message="Archive an exercise to keep it out of new plans. You can restore it here."
        />
      );
    const exercises = filterExercises(library, filter);
    return exercises.length === 0 ? (
      <EmptyState
        icon={SearchX}
        title="No exercises match"
        message="Try another word, or fewer filters."
      >
        <Button onClick={() => setFilter({ ...EMPTY_EXERCISE_FILTER, isArchived })}>
          Show all
        </Button>
      </EmptyState>
    ) : (
      <div className="exercise-grid">
        {exercises.map((exercise) => (
          <ExerciseCard key={exercise.id} exercise={exercise} />
        ))}
      </div>
    );
  }

  return (
    <>
      <PageHeader
        title="Exercises"
        description="The library that coaches build plans from. Changes reach the app straight away."
      >
        <DialogButton
          variant="primary"
          icon={Plus}
          dialog={<ExerciseDialog onSaved={filterByName} />}
        >
          Add exercise
        </DialogButton>
      </PageHeader>
      <div className="toolbar">
        <SearchField
          label="Search exercises"
          value={filter.searchText}
          onChange={(searchText) => setFilter({ ...filter, searchText })}
        />
        <select
          className="control"
          aria-label="Filter by muscle group"
          value={filter.muscleGroup ?? ''}
          onChange={({ target }) =>
            setFilter({
              ...filter,
              muscleGroup: MUSCLE_GROUPS.find((group) => group === target.value) ?? null,
            })
          }
        >
          <option value="">All muscles</option>
          <CategoryOptions categories={MUSCLE_GROUPS} />
        </select>
        <SegmentedControl
          label="Status"
          options={ARCHIVE_OPTIONS}
          value={isArchived}
          onChange={(value) => setFilter({ ...filter, isArchived: value })}
        />
      </div>
      <QueryView query={exercisesQuery}>{renderLibrary}</QueryView>
    </>
  );
}
