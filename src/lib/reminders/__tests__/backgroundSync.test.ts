import { describe, expect } from 'vitest';

import { createMutation } from '@dev/testing/fixtures';
import { it } from '@dev/testing/serverFixture';
import { connectSocket, fetchRecords } from '@dev/testing/testUsers';

import { createRuntime } from '../../createRuntime';
import { defineBackgroundSync } from '../backgroundSync';

/** Runs the task in a new process, as the system does while the app is closed. */
async function launchHeadlessTask(device) {
  device.close();
  const runtime = createRuntime(device.services);
  defineBackgroundSync(runtime);
  await device.services.backgroundTasks.runTask();
  runtime.session.getAccount()?.close();
}

async function sendCoachMessage(server, coach) {
  const socket = await connectSocket(server, coach);
  const [thread] = (await coach.api.get('/threads')).data.items;
  await socket.emitWithAck('message:send', {
    threadId: thread.id,
    clientId: crypto.randomUUID(),
    text: 'How is the knee?',
  });
  socket.disconnect();
}

describe('the background task', () => {
  it('flushes the outbox', async ({ device, member }) => {
    await device.account.refresh();
    await device.account.records.saveEdits([createMutation('mealEntries')]);

    await launchHeadlessTask(device);

    expect(await fetchRecords(member, 'mealEntries')).toHaveLength(1);
  });

  it('schedules the reminders of a habit that the coach added', async ({
    device,
    member,
    coach,
  }) => {
    device.close();
    await coach.api.patch(`/members/${member.id}/records`, {
      mutations: [createMutation('habits', { reminderTime: '20:00' })],
    });

    await launchHeadlessTask(device);

    expect(await device.services.pushGateway.listScheduled()).toHaveLength(60);
  });

  it('announces a new message without its text', async ({ server, device, coach }) => {
    await sendCoachMessage(server, coach);

    await launchHeadlessTask(device);

    expect(await device.services.pushGateway.listScheduled()).toMatchObject([
      { title: 'Dana Reyes', body: 'Sent you a message.', url: '/chat' },
    ]);
  });

  it('announces nothing without permission', async ({ server, device, coach }) => {
    device.services.pushGateway.permission = 'denied';
    await sendCoachMessage(server, coach);

    await launchHeadlessTask(device);

    expect(device.services.pushGateway.calls).toEqual([]);
  });

  it('announces a message only once', async ({ server, device, coach }) => {
    await sendCoachMessage(server, coach);

    await launchHeadlessTask(device);
    await launchHeadlessTask(device);

    expect(
      device.services.pushGateway.calls.filter((call) => call.includes('message')),
    ).toHaveLength(1);
  });
});
