import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';

import type { WorkoutItem } from '@core/training/schemas';

import { useExerciseName } from '@/hooks/training/useExerciseName';
import { useUnits } from '@/hooks/useAccount';
import { formatPrescription, formatSupersetPosition } from '@/lib/training/formatTraining';
import { openExercise } from '@/lib/training/trainingRoutes';

import { ListCard } from '../../Card';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { Icon } from '../../Icon';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';

function PrescriptionRow({ item, overline }: { item: WorkoutItem; overline?: string }): ReactNode {
  return (
    <ListRow
      leading={<ExerciseThumbnail exerciseId={item.exerciseId} />}
      overline={overline}
      title={useExerciseName(item.exerciseId)}
      subtitle={formatPrescription(item, useUnits())}
      trailing={<Icon icon={CirclePlay} size={22} color="secondary" />}
      onPress={() => openExercise(item.exerciseId)}
    >
      {item.note ? (
        <Text variant="caption" color="secondary">
          {item.note}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function PrescriptionList({ items }: { items: readonly WorkoutItem[] }): ReactNode {
  return (
    <ListCard>
      {items.map((item, index) => (
        <PrescriptionRow key={index} item={item} overline={formatSupersetPosition(items, item)} />
      ))}
    </ListCard>
  );
}
