import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exercise } from '@core/exercises/schemas';
import type { DraftWorkoutContent } from '@core/plans/draft';
import { createItem } from '@core/plans/editItems';
import { MAX_WORKOUT_NOTE_LENGTH } from '@core/plans/schemas';

import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { Button } from '../../Button';
import { Card, Divider } from '../../Card';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { ItemList } from './ItemList';
import { NoteInput } from './NoteInput';
import { TitleInput } from './TitleInput';

interface PrescriptionEditorProps {
  overline: string;
  workout: DraftWorkoutContent;
  onChange: (workout: DraftWorkoutContent) => void;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
}

/** Edits one workout: a day of a plan, or a client's scheduled workout. */
export function PrescriptionEditor({
  overline,
  workout,
  onChange,
  actions,
}: PrescriptionEditorProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const hasNote = isNoteVisible || workout.note !== null;

  function addExercises(exercises: Exercise[]): void {
    onChange({ ...workout, items: [...workout.items, ...exercises.map(createItem)] });
    setIsPickerOpen(false);
  }

  function changeNote(note: string | null): void {
    setIsNoteVisible(true);
    onChange({ ...workout, note });
  }

  return (
    <Card isFlush>
      <Row gap="none" style={styles.header}>
        <Column gap="none" fill>
          <Text variant="label" color="training" style={styles.overline}>
            {overline}
          </Text>
          <Row>
            <TitleInput
              variant="rowTitle"
              label={t('plans.workout.name')}
              value={workout.title}
              onChangeText={(title) => onChange({ ...workout, title })}
            />
          </Row>
        </Column>
        {actions}
      </Row>
      {hasNote && (
        <View style={styles.note}>
          <NoteInput
            label={t('plans.workout.note')}
            value={workout.note}
            maxLength={MAX_WORKOUT_NOTE_LENGTH}
            onChange={changeNote}
          />
        </View>
      )}
      <ItemList items={workout.items} onChange={(items) => onChange({ ...workout, items })} />
      <Divider />
      <Row gap="none" justify="space-evenly" wrap>
        <Button
          isCompact
          variant="plain"
          icon={Plus}
          label={t('plans.workout.addExercises')}
          onPress={() => setIsPickerOpen(true)}
        />
        {!hasNote && (
          <Button
            isCompact
            variant="plain"
            icon={MessageSquare}
            label={t('plans.workout.addNote')}
            onPress={() => setIsNoteVisible(true)}
          />
        )}
      </Row>
      <ExercisePicker
        isMultiple
        isVisible={isPickerOpen}
        title={t('plans.workout.addExercises')}
        onConfirm={addExercises}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  // The title's touch target extends under the overline.
  overline: { marginTop: SPACING.md, marginBottom: -10 },
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
