import { type ReactNode, useEffect } from 'react';

import { QUANTITIES } from '@core/common/quantities';
import { adjustKcal } from '@core/food/nutrients';
import { isScalablePortion, scaleMealToPortion } from '@core/food/portions';
import {
  type MealEntry,
  type MealFormInput,
  mealFormSchema,
  type MealFormValues,
} from '@core/food/schemas';

import { useMealActions } from '@/hooks/food/useMealActions';
import { usePortionScaling } from '@/hooks/food/usePortionScaling';
import { useUser } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { listSlotOptions } from '@/lib/food/formatFood';

import { ChoiceField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { QuantityField } from '../forms/QuantityField';
import { createNextKeyProps, TextField } from '../forms/TextField';
import { PhotoField } from '../media/PhotoField';
import { Text } from '../Text';
import { MacronutrientFields } from './MacronutrientFields';

interface MealFormProps {
  /** The entry to edit, as it was when the form opened. */
  entry?: MealEntry;
  /** The initial values of a new entry. */
  defaultValues?: Partial<MealFormInput>;
  /** A photo picked before the form opened. It counts as unsaved input. */
  pickedPhotoPath?: string;
}

export function MealForm({ entry, defaultValues, pickedPhotoPath }: MealFormProps): ReactNode {
  const today = useToday();
  const { areCaloriesHidden, units } = useUser();
  const { saveRecord } = useRecordActions();
  const { addMeals, deleteMealWithUndo } = useMealActions();
  const form = useSchemaForm(
    mealFormSchema,
    entry ?? {
      portion: '',
      kcal: areCaloriesHidden ? 0 : undefined,
      proteinG: null,
      carbsG: null,
      fatG: null,
      photoUrl: null,
      ...defaultValues,
    },
  );
  const { control, setFocus, setValue } = form;
  const hasDefaultName = Boolean(defaultValues?.name);
  usePortionScaling(form, entry);
  useEffect(() => {
    if (pickedPhotoPath) setValue('photoUrl', pickedPhotoPath, { shouldDirty: true });
  }, [pickedPhotoPath, setValue]);

  function saveMeal({ photoUrl, ...values }: MealFormValues): Promise<unknown> {
    const meal = areCaloriesHidden
      ? { ...values, kcal: adjustKcal(values, entry && scaleMealToPortion(entry, values.portion)) }
      : values;
    if (!entry) return addMeals([{ ...meal, photoUrl }]);
    // An upload can replace a local path while the form is open, so an unchanged photo is omitted.
    return saveRecord('mealEntries', {
      id: entry.id,
      ...meal,
      ...(photoUrl !== entry.photoUrl && { photoUrl }),
    });
  }

  return (
    <FormScreen
      title={t(entry ? 'food.form.editTitle' : 'food.form.addTitle')}
      form={form}
      onSave={saveMeal}
      destructiveAction={
        entry && { label: t('food.form.delete'), onPress: () => deleteMealWithUndo(entry.id) }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('food.form.name')}
        placeholder={t('food.form.namePlaceholder')}
        autoFocus={!entry && !hasDefaultName}
        {...createNextKeyProps(() => setFocus('portion'))}
      />
      <TextField
        control={control}
        name="portion"
        label={t('food.form.portion')}
        placeholder={t(`food.form.portionPlaceholder.${units}`)}
        hint={entry && isScalablePortion(entry.portion) ? t('food.form.portionHint') : undefined}
        autoFocus={hasDefaultName}
        autoCapitalize="none"
        {...createNextKeyProps(() => setFocus(areCaloriesHidden ? 'proteinG' : 'kcal'))}
      />
      {!areCaloriesHidden && (
        <QuantityField
          control={control}
          name="kcal"
          label={t('food.nutrients.kcal')}
          noun={t('food.form.kcalNoun')}
          quantity={QUANTITIES.mealEnergy}
          {...createNextKeyProps(() => setFocus('proteinG'))}
        />
      )}
      <MacronutrientFields form={form} />
      {!entry && (
        <Text variant="caption" color="tertiary">
          {t('food.form.macronutrientsHint')}
        </Text>
      )}
      <PhotoField control={control} name="photoUrl" label={t('food.form.photo')} />
      <ChoiceField
        control={control}
        name="slot"
        label={t('food.form.slot')}
        options={listSlotOptions()}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('food.form.date')}
        maxDate={today}
      />
    </FormScreen>
  );
}
