import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  EMPTY_EXERCISE_FILTER,
  type ExerciseFilter,
  filterExercises,
  listAlternatives,
} from '@core/exercises/filterExercises';
import type { Exercise } from '@core/exercises/schemas';

import { useExercisesQuery } from '@/hooks/exercises/useExercises';
import { useScrollReset } from '@/hooks/useScrollReset';
import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { ListCardItem } from '../Card';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { ScreenList } from '../ScreenList';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseOption } from './ExerciseOption';

interface ExerciseOptionListProps {
  filter: ExerciseFilter;
  isMultiple: boolean;
  replacedExerciseId?: string;
  selection: readonly Exercise[];
  onFilterChange: (filter: ExerciseFilter) => void;
  onPressExercise: (exercise: Exercise) => void;
}

function NoMatches({ onClearFilter }: { onClearFilter: () => void }): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title={t('exercises.picker.emptyTitle')}
      message={t('exercises.picker.emptyMessage')}
      action={{
        label: t('exercises.picker.showAll'),
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  );
}

export function ExerciseOptionList({
  filter,
  isMultiple,
  replacedExerciseId,
  selection,
  onFilterChange,
  onPressExercise,
}: ExerciseOptionListProps): ReactNode {
  const query = useExercisesQuery();
  const library = query.data ?? [];
  const options = replacedExerciseId ? listAlternatives(library, replacedExerciseId) : library;
  const matches = filterExercises(options, filter);
  const listRef = useScrollReset<Exercise>(filter);

  return (
    <ScreenList
      ref={listRef}
      data={matches}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={<ExerciseFilters filter={filter} onChange={onFilterChange} />}
      ListHeaderComponentStyle={styles.filters}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <NoMatches onClearFilter={() => onFilterChange(EMPTY_EXERCISE_FILTER)} />}
        </QueryView>
      }
      renderItem={({ item: exercise, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
          <ExerciseOption
            exercise={exercise}
            isMultiple={isMultiple}
            selectionIndex={selection.findIndex(({ id }) => id === exercise.id)}
            onPress={() => onPressExercise(exercise)}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: SPACING.sm } });
