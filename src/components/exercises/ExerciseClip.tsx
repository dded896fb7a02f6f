import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExerciseFileUri } from '@/hooks/exercises/useExerciseFileUri';
import { useExercise, useExercisesQuery } from '@/hooks/exercises/useExercises';
import { useIsOnline } from '@/hooks/useAccount';
import { ColorSchemeContext, PALETTES } from '@/theme';

import { ClipError, ClipSpinner } from './ClipOverlays';
import { ClipPlayer } from './ClipPlayer';

interface ExerciseClipProps {
  exerciseId: string;
  /** Defaults to three quarters of the width. An error message that needs more room extends it. */
  height?: number;
  /** When set, the parent controls playback and the player omits its buttons. */
  isPaused?: boolean;
}

function LibraryStatus(): ReactNode {
  const { isFetching, refetch } = useExercisesQuery();
  return isFetching ? <ClipSpinner /> : <ClipError onRetry={refetch} />;
}

function RetryablePlayer({ exerciseId, isPaused }: ExerciseClipProps): ReactNode {
  const exercise = useExercise(exerciseId);
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ index: 0, bypassesCache: false });
  const uri = useExerciseFileUri(exercise?.videoUrl, attempt);
  if (!exercise || !uri) return <LibraryStatus />;
  return (
    <ClipPlayer
      key={`${attempt.index}:${uri}`}
      uri={uri}
      exerciseName={exercise.name}
      isPaused={isPaused}
      // The local copy may be the cause of the failure, so an online retry streams the clip.
      onRetry={() => setAttempt({ index: attempt.index + 1, bypassesCache: isOnline })}
    />
  );
}

/** Fills the width of its parent, which rounds the corners: for example a `Card` with `isFlush`. */
export function ExerciseClip({ height, ...playerProps }: ExerciseClipProps): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <View
        style={[styles.frame, height === undefined ? styles.defaultSize : { minHeight: height }]}
      >
        <RetryablePlayer key={playerProps.exerciseId} {...playerProps} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', backgroundColor: PALETTES.light.training.tint, overflow: 'hidden' },
  defaultSize: { aspectRatio: 4 / 3 },
});
