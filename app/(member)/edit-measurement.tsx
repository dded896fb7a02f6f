import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MeasurementForm } from '@/components/progress/MeasurementForm';
import { MissingRecordScreen } from '@/components/progress/MissingRecordScreen';
import { useFieldParam } from '@/hooks/progress/useFieldParam';
import { useRecord } from '@/hooks/useRecords';
import { t } from '@/i18n';

export default function EditMeasurementScreen(): ReactNode {
  const { measurementId } = useLocalSearchParams<{ measurementId?: string }>();
  const field = useFieldParam();
  // A snapshot, so that the form stays mounted while it closes after a deletion.
  const [measurement] = useState(useRecord('measurements', measurementId));
  if (measurement?.source !== 'app') return <MissingRecordScreen />;
  return (
    <MeasurementForm
      title={t('progress.measurements.edit')}
      primaryField={field}
      measurement={measurement}
    />
  );
}
