import { describe, expect, it } from 'vitest';

import { createMutation, createRecord, TEST_DATE, TEST_MEMBER_ID } from '@dev/testing/fixtures';

import { getLatestCurrentDate } from '../../common/dates';
import { mergeRecord } from '../mergeRecord';

const IMPORT_FIELDS = { id: 'scaleC:1', source: 'import', provider: 'scaleC', externalId: '1' };

function mergeMeasurement(stored, fields, maxDate = TEST_DATE) {
  const { record } = createMutation('measurements', { ...stored, ...fields });
  const context = { memberId: TEST_MEMBER_ID, today: TEST_DATE, maxDate };
  return mergeRecord('measurements', stored, record, context);
}

describe('the date of a log', () => {
  const maxDate = getLatestCurrentDate(Date.parse('2025-01-06T10:00:00Z'));

  it('can be today in UTC+14', () => {
    expect(mergeMeasurement(undefined, { date: '2025-01-07' }, maxDate).error).toBeUndefined();
  });

  it('cannot be tomorrow in UTC+14', () => {
    expect(mergeMeasurement(undefined, { date: '2025-01-08' }, maxDate).error.code).toBe(
      'future_date',
    );
  });

  it('stays valid after a move to a time zone in which it lies ahead', () => {
    const stored = createRecord('measurements', { date: '2025-01-07' });

    expect(mergeMeasurement(stored, { weightKg: 65 }, '2025-01-06').error).toBeUndefined();
  });
});

describe('an import', () => {
  it('cannot become a manual entry', () => {
    const stored = createRecord('measurements', IMPORT_FIELDS);

    expect(mergeMeasurement(stored, { source: 'app' }).error.code).toBe('read_only');
  });

  it('needs the id that its provider and externalId give', () => {
    expect(mergeMeasurement(undefined, { ...IMPORT_FIELDS, id: 'other' }).error.message).toBe(
      'id: must be scaleC:1',
    );
  });
});

describe('a shared progress photo', () => {
  it('becomes private when it is deleted', () => {
    const stored = createRecord('progressPhotos', { sharedWithCoach: true });
    const context = { memberId: TEST_MEMBER_ID, today: TEST_DATE, maxDate: TEST_DATE };

    const { change } = mergeRecord(
      'progressPhotos',
      stored,
      { deletedAt: stored.updatedAt },
      context,
    );

    expect(change.record.sharedWithCoach).toBe(false);
  });
});
