import { Image } from 'expo-image';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExerciseFileUri } from '@/hooks/exercises/useExerciseFileUri';
import { useExercise } from '@/hooks/exercises/useExercises';
import { useIsOnline } from '@/hooks/useAccount';
import { ColorSchemeContext, PALETTES, RADII } from '@/theme';

import { Icon } from '../Icon';

interface ExerciseThumbnailProps {
  exerciseId: string;
  size?: number;
}

/** Decorative: the text beside it names the exercise. */
export function ExerciseThumbnail({ exerciseId, size = 52 }: ExerciseThumbnailProps): ReactNode {
  const uri = useExerciseFileUri(useExercise(exerciseId)?.thumbUrl);
  // Includes the connection state, so that a failed image loads again after a reconnection.
  const requestKey = `${uri}:${useIsOnline()}`;
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {uri && requestKey !== failedRequestKey ? (
        <Image
          accessible={false}
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={exerciseId}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ColorSchemeContext value="light">
          <Icon isFixedSize icon={Dumbbell} size={size * 0.42} color="training" />
        </ColorSchemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: PALETTES.light.training.tint,
    overflow: 'hidden',
  },
});
