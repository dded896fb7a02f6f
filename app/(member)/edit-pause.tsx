import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { addDays } from '@core/common/dates';
import { PAUSE_REASONS, pauseInputSchema } from '@core/wellbeing/schemas';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecord } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';
import { createId } from '@/lib/ids';

export default function EditPauseScreen(): ReactNode {
  const { pauseId } = useLocalSearchParams<{ pauseId?: string }>();
  const today = useToday();
  const { saveRecord, deleteWithUndo } = useRecordActions();
  const pause = useRecord('pauses', pauseId);
  const form = useSchemaForm(
    pauseInputSchema,
    pause ?? { reason: 'illness', startDate: today, endDate: null },
  );
  const startDate = form.watch('startDate');

  return (
    <FormScreen
      title={t(pauseId ? 'wellbeing.pause.edit' : 'wellbeing.pause.start')}
      form={form}
      onSave={(values) => saveRecord('pauses', { id: pause?.id ?? createId(), ...values })}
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
