import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { MeasurementForm } from '@/components/progress/MeasurementForm';
import { useFieldParam } from '@/hooks/progress/useFieldParam';
import { useRecordSnapshot } from '@/hooks/useRecordSnapshot';
import { t } from '@/i18n';

export default function EditMeasurementScreen(): ReactNode {
  const { measurementId } = useLocalSearchParams<{ measurementId?: string }>();
  const field = useFieldParam();
  const measurement = useRecordSnapshot('measurements', measurementId);
  if (measurement?.source !== 'app') return <MissingRecordScreen />;
  return (
    <MeasurementForm
      title={t('progress.measurements.edit')}
      primaryField={field}
      measurement={measurement}
    />
  );
}
