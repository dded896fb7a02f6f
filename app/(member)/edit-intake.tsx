import type { ReactNode } from 'react';

import { EQUIPMENT_TYPES } from '@core/exercises/schemas';
import {
  EXPERIENCE_LEVELS,
  INTAKE_ID,
  intakeInputSchema,
  LIFE_STAGES,
} from '@core/wellbeing/schemas';

import { ChoiceField, WeekdaysField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { IntakePregnancyNotice } from '@/components/wellbeing/IntakePregnancyNotice';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { formatEquipment } from '@/lib/exercises/formatExercise';

export default function EditIntakeScreen(): ReactNode {
  const { saveRecord } = useRecordActions();
  const intake = useRecord('intakes', INTAKE_ID);
  const form = useSchemaForm(
    intakeInputSchema,
    intake ?? {
      experience: undefined,
      equipment: [],
      availableWeekdays: [],
      injuries: '',
      lifeStage: null,
    },
  );
  const { control } = form;

  return (
    <FormScreen
      title={t('wellbeing.intake.title')}
      form={form}
      onSave={(values) => saveRecord('intakes', { id: INTAKE_ID, deletedAt: null, ...values })}
    >
      <Text color="secondary">{t('wellbeing.intake.introduction')}</Text>
      <ChoiceField
        control={control}
        name="experience"
        label={t('wellbeing.intake.experience')}
        options={EXPERIENCE_LEVELS.map((value) => ({
          value,
          label: t(`wellbeing.intake.experienceLevels.${value}`),
        }))}
      />
      <ChoiceField
        isMultiple
        control={control}
        name="equipment"
        label={t('wellbeing.intake.equipment')}
        hint={t('wellbeing.intake.equipmentHint')}
        options={EQUIPMENT_TYPES.map((value) => ({ value, label: formatEquipment(value) }))}
      />
      <WeekdaysField
        control={control}
        name="availableWeekdays"
        label={t('wellbeing.intake.availableWeekdays')}
      />
      <TextField
        multiline
        control={control}
        name="injuries"
        label={t('wellbeing.intake.injuries')}
        hint={t('wellbeing.intake.injuriesHint')}
      />
      <ChoiceField
        control={control}
        name="lifeStage"
        label={t('wellbeing.intake.lifeStage')}
        hint={t('wellbeing.intake.lifeStageHint')}
        options={[
          { value: null, label: t('wellbeing.intake.noLifeStage') },
          ...LIFE_STAGES.map((value) => ({
            value,
            label: t(`wellbeing.intake.lifeStages.${value}`),
          })),
        ]}
      />
      {form.watch('lifeStage') === 'pregnant' && (
        <IntakePregnancyNotice
          isSaved={intake?.lifeStage === 'pregnant'}
          onRemoved={() => form.resetField('lifeStage', { defaultValue: null })}
        />
      )}
    </FormScreen>
  );
}
