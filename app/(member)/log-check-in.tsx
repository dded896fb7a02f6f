import type { ReactNode } from 'react';

import { CHECK_IN_METRICS, checkInInputSchema } from '@core/wellbeing/schemas';

import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { Text } from '@/components/Text';
import { RatingField } from '@/components/wellbeing/RatingField';
import { useToday } from '@/hooks/useClock';
import { useRecordActions } from '@/hooks/useRecordActions';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/i18n';

const EMPTY_CHECK_IN = {
  energy: undefined,
  sleep: undefined,
  stress: undefined,
  soreness: undefined,
  note: '',
};

export default function LogCheckInScreen(): ReactNode {
  const today = useToday();
  const { saveRecord } = useRecordActions();
  const [checkIn] = useRecordsInRange('checkIns', { from: today, to: today });
  const form = useSchemaForm(checkInInputSchema, checkIn ?? EMPTY_CHECK_IN);
  // With the date as the id, two devices that save on the same day write one record.
  const id = checkIn?.id ?? today;

  return (
    <FormScreen
      title={t('wellbeing.checkIn.title')}
      form={form}
      saveLabel={t('wellbeing.checkIn.send')}
      onSave={(values) => saveRecord('checkIns', { id, date: today, deletedAt: null, ...values })}
    >
      <Text color="secondary">{t('wellbeing.checkIn.introduction')}</Text>
      {CHECK_IN_METRICS.map((metric) => (
        <RatingField key={metric} control={form.control} metric={metric} />
      ))}
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('wellbeing.checkIn.note')}
        hint={t('wellbeing.checkIn.noteHint')}
      />
    </FormScreen>
  );
}
