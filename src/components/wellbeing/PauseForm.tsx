import { type ReactNode, useState } from 'react';

import { addDays } from '@core/common/dates';
import { type Pause, PAUSE_REASONS, pauseInputSchema } from '@core/wellbeing/schemas';

import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { createId } from '@/lib/ids';

import { ChoiceField } from '../forms/ChoiceField';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';

export function PauseForm({ pause }: { pause?: Pause }): ReactNode {
  const today = useToday();
  const { saveRecord, deleteWithUndo } = useRecordActions();
  const [id] = useState(() => pause?.id ?? createId());
  const form = useSchemaForm(
    pauseInputSchema,
    pause ?? { reason: 'illness', startDate: today, endDate: null },
  );
  const startDate = form.watch('startDate');

  return (
    <FormScreen
      title={t(pause ? 'wellbeing.pause.edit' : 'wellbeing.pause.start')}
      form={form}
      onSave={(values) => saveRecord('pauses', { id, ...values })}
      destructiveAction={
        pause && {
          label: t('wellbeing.pause.delete'),
          onPress: () => deleteWithUndo('pauses', pause, t('wellbeing.pause.deleted')),
        }
      }
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('wellbeing.pause.reason')}
        options={PAUSE_REASONS.map((value) => ({
          value,
          label: t(`wellbeing.pause.reasons.${value}`),
        }))}
      />
      <DateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t('wellbeing.pause.startDate')}
      />
      <DateTimeField
        isClearable
        control={form.control}
        name="endDate"
        mode="date"
        label={t('wellbeing.pause.endDate')}
        hint={t('wellbeing.pause.endDateHint')}
        minDate={startDate}
        suggestedValue={addDays(startDate, 6)}
      />
    </FormScreen>
  );
}
