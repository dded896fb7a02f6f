import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { CoachNote } from '@/components/training/workout/CoachNote';
import { PrescriptionList } from '@/components/training/workout/PrescriptionList';
import { RescheduleButton } from '@/components/training/workout/RescheduleButton';
import { WorkoutButtons } from '@/components/training/workout/WorkoutButtons';
import { WorkoutOverview } from '@/components/training/workout/WorkoutOverview';
import { WorkoutNotFound } from '@/components/training/WorkoutNotFound';
import { useScheduleEntry } from '@/hooks/training/useSchedule';
import { t } from '@/i18n';
import { formatFullDate } from '@/lib/formatDate';

export default function WorkoutScreen(): ReactNode {
  const { workoutId } = useLocalSearchParams<{ workoutId: string }>();
  const entry = useScheduleEntry(workoutId);
  if (!entry) return <WorkoutNotFound />;

  const { note, items } = entry.workout;
  return (
    <Screen
      header={
        <NavigationHeader
          title={formatFullDate(entry.date)}
          trailing={!entry.log && <RescheduleButton entry={entry} />}
        />
      }
      footer={<WorkoutButtons entry={entry} />}
    >
      <WorkoutOverview entry={entry} />
      {note ? <CoachNote note={note} /> : null}
      {items.length > 0 && (
        <Section title={t('training.exercises')}>
          <PrescriptionList items={items} />
        </Section>
      )}
    </Screen>
  );
}
