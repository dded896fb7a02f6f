import { act, renderHook } from '@testing-library/react-native';

import { addDays } from '@core/common/dates';
import { RecordSet } from '@core/sync/RecordSet';
import { createChange, TEST_DATE } from '@dev/testing/fixtures';

import { useMeasurementHistory } from '../useMeasurementHistory';

const RECORDS = new RecordSet([
  createChange('measurements', { date: '2020-01-06', weightKg: null, waistCm: 80 }),
  ...Array.from({ length: 45 }, (_, index) =>
    createChange('measurements', { date: addDays(TEST_DATE, -index) }),
  ),
]);

function renderHistory(field) {
  return renderHook(() => useMeasurementHistory(RECORDS, field)).result;
}

describe('useMeasurementHistory', () => {
  it('starts with the latest 30 values', () => {
    expect(renderHistory('weightKg').current.history.at(-1).date).toBe('2024-12-08');
  });

  it('adds the earlier values with the next page', () => {
    const result = renderHistory('weightKg');

    act(result.current.loadNextPage);

    expect(result.current.history).toHaveLength(45);
  });

  it('finds a value that is older than a page of another field', () => {
    expect(renderHistory('waistCm').current.history).toMatchObject([{ value: 80 }]);
  });
});
