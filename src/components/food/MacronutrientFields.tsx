import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { QUANTITIES } from '@core/common/quantities';
import { type Macronutrient, MACRONUTRIENTS } from '@core/food/nutrients';

import type { SchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

import { QuantityField } from '../forms/QuantityField';
import { createNextKeyProps } from '../forms/TextField';
import { Column, Row } from '../Layout';

/** Above this scale, three labels and values no longer fit side by side. */
const MAX_ROW_FONT_SCALE = 1.3;

export function MacronutrientFields<Input extends Record<Macronutrient, number | null>, Output>({
  form,
}: {
  form: SchemaForm<Input, Output>;
}): ReactNode {
  const isRow = useWindowDimensions().fontScale <= MAX_ROW_FONT_SCALE;
  const Layout = isRow ? Row : Column;
  return (
    <Layout gap="sm">
      {MACRONUTRIENTS.map((name, index) => {
        const nextName = MACRONUTRIENTS[index + 1];
        return (
          <QuantityField
            key={name}
            fill={isRow}
            control={form.control}
            name={name as Path<Input>}
            label={t(`food.nutrients.${name}`)}
            quantity={QUANTITIES.macronutrient}
            {...(nextName && createNextKeyProps(() => form.setFocus(nextName as Path<Input>)))}
          />
        );
      })}
    </Layout>
  );
}
