import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useCallback, useState } from 'react';

import type { Measurement, MeasurementField } from '@core/progress/schemas';

import { useHideImport } from '@/hooks/useHideImport';
import { useRecordReader } from '@/hooks/useRecordReader';
import { t } from '@/i18n';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MeasurementsPanel } from './MeasurementsPanel';

interface MemberMeasurementsProps {
  field: MeasurementField;
  onFieldChange: (field: MeasurementField) => void;
}

export function MemberMeasurements({ field, onFieldChange }: MemberMeasurementsProps): ReactNode {
  const records = useRecordReader(['measurements', 'goals', 'intakes', 'cycleEntries']);
  const hideImport = useHideImport();
  const [openImport, setOpenImport] = useState<Measurement | null>(null);

  const openMeasurement = useCallback(
    (measurement: Measurement) => {
      if (measurement.source === 'import') setOpenImport(measurement);
      else
        router.push({
          pathname: '/edit-measurement',
          params: { measurementId: measurement.id, field },
        });
    },
    [field],
  );

  function hideMeasurement({ id }: Measurement): void {
    setOpenImport(null);
    void hideImport('measurements', id);
  }

  return (
    <>
      <MeasurementsPanel
        records={records}
        field={field}
        onFieldChange={onFieldChange}
        onOpenMeasurement={openMeasurement}
      />
      {openImport && (
        <Sheet
          isVisible
          title={t('progress.measurements.importTitle')}
          onClose={() => setOpenImport(null)}
        >
          <Text color="secondary">{t('progress.measurements.importMessage')}</Text>
          <Button
            variant="secondary"
            icon={EyeOff}
            label={t('progress.measurements.hideImport')}
            onPress={() => hideMeasurement(openImport)}
          />
        </Sheet>
      )}
    </>
  );
}
