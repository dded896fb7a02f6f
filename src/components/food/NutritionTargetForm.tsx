import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';

import { QUANTITIES } from '@core/common/quantities';
import { estimateKcal, listTargetVersions } from '@core/food/nutrients';
import { targetFormSchema } from '@core/food/schemas';
import type { Edit } from '@core/sync/collections';
import type { RecordReader } from '@core/sync/RecordSet';

import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { formatKcal } from '@/lib/food/formatFood';
import { createId } from '@/lib/ids';

import { FormScreen } from '../forms/FormScreen';
import { QuantityField } from '../forms/QuantityField';
import { createNextKeyProps } from '../forms/TextField';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { MacronutrientFields } from './MacronutrientFields';

interface NutritionTargetFormProps {
  records: RecordReader;
  onSave: (edits: Edit[]) => Promise<unknown>;
}

/** The coach's screen for a client's daily targets. Each save adds a version. */
export function NutritionTargetForm({ records, onSave }: NutritionTargetFormProps): ReactNode {
  const form = useSchemaForm(targetFormSchema, listTargetVersions(records).at(-1) ?? {});
  const [id] = useState(createId);
  const macronutrientKcal = estimateKcal(form.watch());
  return (
    <FormScreen
      title={t('food.target.title')}
      saveLabel={t('food.target.save')}
      form={form}
      // The server sets `effectiveFrom` to today in the client's time zone.
      onSave={(values) => onSave([{ collection: 'nutritionTargets', record: { id, ...values } }])}
    >
      <QuantityField
        control={form.control}
        name="kcal"
        label={t('food.target.kcal')}
        noun={t('food.form.kcalNoun')}
        quantity={QUANTITIES.dailyEnergy}
        {...createNextKeyProps(() => form.setFocus('proteinG'))}
      />
      <MacronutrientFields form={form} />
      {macronutrientKcal > 0 && (
        <Text variant="caption" color="secondary">
          {t('food.target.macronutrientEnergy', { kcal: formatKcal(macronutrientKcal) })}
        </Text>
      )}
      <Notice tone="nutrition" icon={CalendarCheck} message={t('food.target.effectiveNote')} />
    </FormScreen>
  );
}
