import { type ReactNode, useState } from 'react';

import type { DraftItem, TargetField } from '@core/plans/draft';
import { applyTargetText, getTargetText, parseTarget } from '@core/plans/targets';
import { isTimedItem } from '@core/training/schemas';

import { useUnits } from '@/hooks/useAccount';
import { describeTargetError } from '@/lib/plans/describeTargetError';

import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { TargetTile } from './TargetTile';

interface TargetInputsProps {
  item: DraftItem;
  onChange: (item: DraftItem) => void;
}

/** The sets, reps or seconds, load and rest of one item. */
export function TargetInputs({ item, onChange }: TargetInputsProps): ReactNode {
  const units = useUnits();
  // Holds "12." or "8-10" exactly as typed until the field loses the focus.
  const [typedInput, setTypedInput] = useState<{ field: TargetField; text: string } | null>(null);
  const fields: TargetField[] = ['sets', isTimedItem(item) ? 'duration' : 'reps', 'load', 'rest'];

  function changeText(field: TargetField, text: string): void {
    setTypedInput({ field, text });
    onChange(applyTargetText(item, field, text, units));
  }

  function describeFieldError(field: TargetField): string | null {
    const text = item.invalidTexts?.[field];
    if (text === undefined) return null;
    const { error = 'out_of_range' } = parseTarget(field, text, units);
    const isPartialInput =
      field === typedInput?.field && ['blank', 'invalid_rep_range'].includes(error);
    return isPartialInput ? null : describeTargetError(field, error, units);
  }

  const errorMessage = fields.map(describeFieldError).filter(Boolean).join(' ');
  return (
    <Column gap="xs">
      <Row wrap gap="sm">
        {fields.map((field) => (
          <TargetTile
            key={field}
            field={field}
            value={
              field === typedInput?.field ? typedInput.text : getTargetText(item, field, units)
            }
            isInvalid={describeFieldError(field) !== null}
            onChangeText={(text) => changeText(field, text)}
            onBlur={() => setTypedInput(null)}
          />
        ))}
      </Row>
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : null}
    </Column>
  );
}
