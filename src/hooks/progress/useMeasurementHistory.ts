import { useMemo, useState } from 'react';

import { ALL_DATES } from '@core/common/dates';
import { listMeasurementHistory, type MeasurementPoint } from '@core/progress/measurements';
import type { MeasurementField } from '@core/progress/schemas';
import { getLatestRange } from '@core/sync/latestRange';
import type { RecordReader } from '@core/sync/RecordSet';

const PAGE_SIZE = 30;

/** Newest first. */
export function useMeasurementHistory(
  records: RecordReader,
  field: MeasurementField,
): { history: MeasurementPoint[]; loadNextPage: () => void } {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const measurements = records.list('measurements');
  const { from } = getLatestRange(
    records,
    'measurements',
    rowCount,
    (measurement) => measurement[field] !== null && !measurement.isHidden,
  );
  const history = useMemo(
    () =>
      listMeasurementHistory(
        measurements.filter(({ date }) => date >= from),
        field,
      ),
    [measurements, from, field],
  );

  function loadNextPage(): void {
    if (from !== ALL_DATES.from) setRowCount(rowCount + PAGE_SIZE);
  }

  return { history, loadNextPage };
}
