import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';

import { QUANTITIES } from '@core/common/quantities';
import { type Macronutrient, MACRONUTRIENTS } from '@core/food/nutrients';

import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { QuantityField } from '../forms/QuantityField';
import { createNextKeyProps } from '../forms/TextField';
import { StackingRow } from '../StackingRow';

export function MacronutrientFields<Input extends Record<Macronutrient, number | null>, Output>({
  form,
}: {
  form: SchemaForm<Input, Output>;
}): ReactNode {
  return (
    <StackingRow gap="sm">
      {MACRONUTRIENTS.map((name, index) => {
        const nextName = MACRONUTRIENTS[index + 1];
        return (
          <QuantityField
            key={name}
            fill
            control={form.control}
            name={name as Path<Input>}
            label={t(`food.nutrients.${name}`)}
            quantity={QUANTITIES.macronutrient}
            {...(nextName && createNextKeyProps(() => form.setFocus(nextName as Path<Input>)))}
          />
        );
      })}
    </StackingRow>
  );
}
