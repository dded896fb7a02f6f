import { afterEach, describe, expect, it, vi } from 'vitest';

import { toNotification } from '../reminderNotifications';

function createReminder({ kind = 'habit', date = '2027-03-13' }) {
  return { id: 'id', kind, refId: 'item:1', title: 'Walk', date, fireAt: `${date}T20:00` };
}

afterEach(() => vi.unstubAllEnvs());

describe('toNotification', () => {
  it.each([
    ['workout', '/workout/item%3A1'],
    ['habit', '/habit/item%3A1?date=2027-03-13'],
    ['measure', '/log-weight?date=2027-03-13'],
  ])('links a %s reminder to %s', (kind, expectedUrl) => {
    expect(toNotification(createReminder({ kind })).url).toBe(expectedUrl);
  });

  it.each([
    ['2027-03-13', '2027-03-14T04:00:00.000Z'],
    ['2027-03-14', '2027-03-15T03:00:00.000Z'],
  ])(
    'fires at 20:00 in Los Angeles on %s, across the daylight-saving change',
    (date, expectedInstant) => {
      vi.stubEnv('TZ', 'America/Los_Angeles');

      const { fireAtMs } = toNotification(createReminder({ date }));

      expect(new Date(fireAtMs).toISOString()).toBe(expectedInstant);
    },
  );
});
