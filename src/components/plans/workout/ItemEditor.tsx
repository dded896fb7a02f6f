import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '@core/exercises/schemas';
import type { DraftItem } from '@core/plans/draft';
import { replaceExercise, setItemTimed } from '@core/plans/editItems';
import { MAX_ITEM_NOTE_LENGTH } from '@core/plans/schemas';
import { isTimedItem } from '@core/training/schemas';

import { t } from '@/i18n';
import { SPACING } from '@/theme';

import { MultiChoiceChips } from '../../Chips';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { NoteInput } from './NoteInput';
import { TargetInputs } from './TargetInputs';

const ITEM_FLAGS = ['timed', 'perSide', 'superset'] as const;
type ItemFlag = (typeof ITEM_FLAGS)[number];

interface ItemEditorProps {
  item: DraftItem;
  isFirst: boolean;
  isLast: boolean;
  onChange: (item: DraftItem) => void;
  onMove: (offset: 1 | -1) => void;
  onRemove: () => void;
}

function ItemFlagChips({
  item,
  isLast,
  onChange,
}: Pick<ItemEditorProps, 'item' | 'isLast' | 'onChange'>): ReactNode {
  const availableFlags = ITEM_FLAGS.filter((flag) => flag !== 'superset' || !isLast);
  const flagValues = {
    timed: isTimedItem(item),
    perSide: item.isPerSide,
    superset: item.isSupersetWithNext,
  };

  function changeFlags(flags: ItemFlag[]): void {
    onChange({
      ...setItemTimed(item, flags.includes('timed')),
      isPerSide: flags.includes('perSide'),
      isSupersetWithNext: flags.includes('superset'),
    });
  }

  return (
    <MultiChoiceChips
      label={t('plans.item.options')}
      options={availableFlags.map((flag) => ({ value: flag, label: t(`plans.item.${flag}`) }))}
      values={availableFlags.filter((flag) => flagValues[flag])}
      onChange={changeFlags}
    />
  );
}

export function ItemEditor({
  item,
  isFirst,
  isLast,
  onChange,
  onMove,
  onRemove,
}: ItemEditorProps): ReactNode {
  const [isNoteVisible, setIsNoteVisible] = useState(item.note !== null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function swapExercise([exercise]: Exercise[]): void {
    setIsPickerOpen(false);
    if (exercise && exercise.id !== item.exerciseId) onChange(replaceExercise(item, exercise));
  }

  const actions = [
    { icon: ArrowUp, label: t('plans.item.moveUp'), disabled: isFirst, onPress: () => onMove(-1) },
    {
      icon: ArrowDown,
      label: t('plans.item.moveDown'),
      disabled: isLast,
      onPress: () => onMove(1),
    },
    {
      icon: MessageSquare,
      label: t('plans.item.addNote'),
      disabled: isNoteVisible,
      onPress: () => setIsNoteVisible(true),
    },
    { icon: ArrowLeftRight, label: t('plans.item.swap'), onPress: () => setIsPickerOpen(true) },
    { icon: Trash, label: t('plans.item.remove'), onPress: onRemove },
  ];

  return (
    <Column gap="xs" style={styles.editor}>
      <TargetInputs key={String(isTimedItem(item))} item={item} onChange={onChange} />
      <ItemFlagChips item={item} isLast={isLast} onChange={onChange} />
      {isNoteVisible && (
        <NoteInput
          label={t('plans.item.note')}
          value={item.note}
          maxLength={MAX_ITEM_NOTE_LENGTH}
          onChange={(note) => onChange({ ...item, note })}
        />
      )}
      <Row gap="none" justify="space-between">
        {actions.map((action) => (
          <IconButton key={action.label} variant="plain" {...action} />
        ))}
      </Row>
      <ExercisePicker
        isMultiple={false}
        isVisible={isPickerOpen}
        title={t('plans.item.swap')}
        onConfirm={swapExercise}
        onClose={() => setIsPickerOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
