import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { parseImperialHeight } from '@core/accounts/parseImperialHeight';
import { QUANTITIES } from '@core/common/quantities';
import { convertHeightToImperial } from '@core/common/units';

import { useUnits } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { FieldFrame, type FieldProps } from '../forms/FieldFrame';
import { QuantityField } from '../forms/QuantityField';
import { createNextKeyProps } from '../forms/TextField';
import { Input } from '../Input';
import { Column, Row } from '../Layout';

type HeightFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'control' | 'name'>;

interface HeightText {
  feet: string;
  inches: string;
}

function formatHeightText(heightCm: number | null | undefined): HeightText {
  if (!heightCm) return { feet: '', inches: '' };
  const { feet, inches } = convertHeightToImperial(heightCm);
  return { feet: String(feet), inches: String(inches) };
}

function ImperialHeightField<Values extends FieldValues>({
  control,
  name,
}: HeightFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control, name });
  const [text, setText] = useState(() => formatHeightText(value));
  const inchesRef = useRef<TextInput>(null);

  function changeText(newText: HeightText): void {
    setText(newText);
    onChange(parseImperialHeight(newText.feet, newText.inches));
  }

  return (
    <FieldFrame
      label={t('accounts.height.label')}
      error={invalid ? t('accounts.height.imperialRange') : undefined}
    >
      <Row gap="sm">
        <Column fill>
          <Input
            ref={ref}
            aria-label={t('accounts.height.feet')}
            inputMode="numeric"
            {...createNextKeyProps(() => inchesRef.current?.focus())}
            value={text.feet}
            onChangeText={(feet) => changeText({ ...text, feet })}
            isInvalid={invalid}
            unit={t('accounts.height.feetSymbol')}
          />
        </Column>
        <Column fill>
          <Input
            ref={inchesRef}
            aria-label={t('accounts.height.inches')}
            inputMode="decimal"
            returnKeyType="done"
            value={text.inches}
            onChangeText={(inches) => changeText({ ...text, inches })}
            isInvalid={invalid}
            unit={t('accounts.height.inchesSymbol')}
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}

/** Edits a height in centimetres, or in feet and inches. */
export function HeightField<Values extends FieldValues>(
  fieldProps: HeightFieldProps<Values>,
): ReactNode {
  if (useUnits() === 'imperial') return <ImperialHeightField {...fieldProps} />;
  return (
    <QuantityField
      {...fieldProps}
      label={t('accounts.height.label')}
      noun={t('common.nouns.height')}
      quantity={QUANTITIES.height}
    />
  );
}
