import type { ReactNode } from 'react';

import { MeasurementForm } from '@/components/progress/MeasurementForm';
import { useFieldParam } from '@/hooks/progress/useFieldParam';
import { t } from '@/i18n';

export default function LogWeightScreen(): ReactNode {
  const field = useFieldParam();
  return (
    <MeasurementForm
      title={t(field === 'weightKg' ? 'common.weighIn' : 'progress.measurements.add')}
      primaryField={field}
    />
  );
}
