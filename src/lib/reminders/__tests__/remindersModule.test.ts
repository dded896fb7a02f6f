import { afterEach, describe, expect, vi } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';

const DAILY_HABIT = createMutation('habits', { id: 'habit', reminderTime: '20:00' });

async function saveAndListScheduled(device, ...edits) {
  await device.account.sync.saveEdits(edits);
  await device.account.reminders.refresh();
  return device.services.pushGateway.listScheduled();
}

afterEach(() => vi.unstubAllEnvs());

describe('the reminders module', () => {
  it('schedules the nearest 60 reminders', async ({ device }) => {
    expect(
      await saveAndListScheduled(
        device,
        DAILY_HABIT,
        createMutation('habits', { reminderTime: '07:00' }),
      ),
    ).toHaveLength(60);
  });

  it('reconciles by itself after an edit', async ({ device }) => {
    await saveAndListScheduled(device, DAILY_HABIT);

    await device.account.sync.saveEdits([
      { collection: 'habits', record: { id: 'habit', reminderTime: null } },
    ]);

    await expect.poll(() => device.services.pushGateway.listScheduled()).toEqual([]);
  });

  it('leaves unchanged notifications alone', async ({ device }) => {
    await saveAndListScheduled(device, DAILY_HABIT);

    await device.account.reminders.refresh();

    expect(device.services.pushGateway.calls).toHaveLength(60);
  });

  it('schedules every notification again after a launch', async ({ device }) => {
    await saveAndListScheduled(device, DAILY_HABIT);

    await device.restart();
    await device.account.reminders.refresh();

    expect(device.services.pushGateway.calls).toHaveLength(120);
  });

  it('schedules nothing without permission', async ({ device }) => {
    device.services.pushGateway.permission = 'denied';

    expect(await saveAndListScheduled(device, DAILY_HABIT)).toEqual([]);
  });

  it('keeps 20:00 local time after a flight', async ({ device }) => {
    vi.stubEnv('TZ', 'Europe/London');
    await saveAndListScheduled(device, DAILY_HABIT);

    vi.stubEnv('TZ', 'Asia/Tokyo');
    const notifications = await saveAndListScheduled(device);

    expect(new Set(notifications.map(({ fireAtMs }) => new Date(fireAtMs).getUTCHours()))).toEqual(
      new Set([11]),
    );
  });

  it('cancels every notification on sign-out', async ({ device }) => {
    await saveAndListScheduled(device, DAILY_HABIT);

    await device.session.signOut();

    expect(await device.services.pushGateway.listScheduled()).toEqual([]);
  });
});
