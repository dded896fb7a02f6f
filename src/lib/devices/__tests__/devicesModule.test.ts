import { describe, expect, onTestFinished, vi } from 'vitest';

import { addDays } from '@core/common/dates';
import { linkProvider } from '@dev/providers/testLinks';
import type { FakeHealthSource } from '@dev/standIns/devices';
import { it as serverIt } from '@dev/testing/serverFixture';
import { TestDevice } from '@dev/testing/TestDevice';
import { fetchRecords, type TestUser } from '@dev/testing/testUsers';

import { getToday } from '../../clock';

const it = serverIt.extend<{ hub: FakeHealthSource }>({
  hub: ({ device }, provide) => provide(device.services.healthSource as FakeHealthSource),
});

async function connectHub({ account }: TestDevice) {
  const isConnected = await account.devices.connectSource('healthHub');
  await account.sync.synchronize();
  return isConnected;
}

async function fetchLinkStatus(member: TestUser) {
  const [link] = await fetchRecords(member, 'deviceLinks');
  return link?.status;
}

describe('the health hub', () => {
  it('gives her coach four weeks of steps and sleep', async ({ device, member, coach }) => {
    await connectHub(device);

    const metrics = await fetchRecords(coach, 'dailyMetrics', member.id);
    expect(metrics).toHaveLength(28);
    expect(metrics).toContainEqual(
      expect.objectContaining({ id: `healthHub:${getToday()}`, steps: 8412, sleepMin: 442 }),
    );
  });

  it('imports offline and sends the records later', async ({ device, member }) => {
    device.network = 'offline';
    await connectHub(device);
    expect(device.account.records.visible.list('dailyMetrics')).toHaveLength(28);

    device.network = 'online';
    await device.account.refresh();

    expect(await fetchRecords(member, 'dailyMetrics')).toHaveLength(28);
  });

  it('does not connect when every type is denied', async ({ device, hub, member }) => {
    hub.allowedTypes = [];

    expect(await connectHub(device)).toBe(false);
    expect(await fetchRecords(member, 'deviceLinks')).toEqual([]);
  });

  it('skips and lists the denied types', async ({ device, hub, member }) => {
    hub.allowedTypes = ['steps', 'workouts', 'weight', 'bodyFat'];

    await connectHub(device);

    expect(await fetchRecords(member, 'deviceLinks')).toMatchObject([
      { skippedTypes: ['sleep', 'meals'] },
    ]);
    expect((await fetchRecords(member, 'dailyMetrics'))[0].sleepMin).toBeNull();
  });

  it('continues from its checkpoint after a restart, and reads a newly allowed type in full', async ({
    device,
    hub,
  }) => {
    const readSince = vi
      .spyOn(hub, 'readSince')
      .mockResolvedValue({ samples: [], deletedIds: [], cursor: 'first' });
    hub.allowedTypes = ['weight'];
    await connectHub(device);
    hub.allowedTypes = ['weight', 'sleep'];

    await device.restart();
    await device.account.refresh();

    const to = getToday();
    const startDate = addDays(to, -27);
    expect(readSince).toHaveBeenCalledWith('weight', {
      startDate,
      cursor: 'first',
      range: { from: addDays(to, -7), to },
    });
    expect(readSince).toHaveBeenCalledWith('sleep', { startDate, range: { from: startDate, to } });
  });

  it('removes a record that was deleted in the hub', async ({ device, hub, member }) => {
    hub.samples = [60, 61].map((value) => ({
      type: 'weight',
      externalId: `w${value}`,
      date: getToday(),
      value,
    }));
    await connectHub(device);
    Object.assign(hub, { samples: [], deletedIds: ['w60'] });

    await device.account.refresh();

    expect(await fetchRecords(member, 'measurements')).toMatchObject([{ weightKg: 61 }]);
  });

  it.for([true, false])(
    'expires when access is lost, with reportsPermissions %s',
    async (reportsPermissions, { device, hub, member }) => {
      hub.reportsPermissions = reportsPermissions;
      await connectHub(device);
      hub.allowedTypes = [];

      await device.account.refresh();

      expect(await fetchLinkStatus(member)).toBe('expired');
      expect(await fetchRecords(member, 'dailyMetrics')).toHaveLength(28);
    },
  );

  it('stays connected to a HealthKit that never had data', async ({ device, hub, member }) => {
    Object.assign(hub, { reportsPermissions: false, allowedTypes: [] });
    await connectHub(device);

    await device.account.refresh();

    expect(await fetchLinkStatus(member)).toBe('connected');
  });

  it('is connected again when access returns', async ({ device, hub, member }) => {
    await connectHub(device);
    hub.allowedTypes = [];
    await device.account.refresh();
    hub.allowedTypes = ['steps'];

    await device.account.refresh();

    expect(await fetchLinkStatus(member)).toBe('connected');
  });

  it('stays connected when a query fails', async ({ device, hub, member }) => {
    await connectHub(device);
    vi.spyOn(hub, 'listReadableTypes').mockRejectedValue(
      new Error('Protected data is inaccessible'),
    );

    await device.account.refresh();

    expect(await fetchLinkStatus(member)).toBe('connected');
  });

  it('imports the other types when one fails', async ({ device, hub, member }) => {
    vi.spyOn(hub, 'readSince').mockRejectedValueOnce(new Error('Authorization not determined'));

    await connectHub(device);

    expect(await fetchRecords(member, 'deviceLinks')).toMatchObject([{ hasSyncFailed: true }]);
    expect(await fetchRecords(member, 'dailyMetrics')).toContainEqual(
      expect.objectContaining({ date: getToday(), steps: null, sleepMin: 442 }),
    );
  });

  it('is not expired by a second phone that never connected', async ({
    server,
    device,
    member,
  }) => {
    await connectHub(device);
    const secondDevice = new TestDevice(server.url);
    onTestFinished(() => secondDevice.close());
    secondDevice.services.healthSource.allowedTypes = [];

    await secondDevice.signIn(member);
    await secondDevice.account.refresh();
    await secondDevice.account.sync.synchronize();

    expect(await fetchLinkStatus(member)).toBe('connected');
  });

  it('stops reading after a disconnection on another phone', async ({ server, device, member }) => {
    await connectHub(device);
    const secondDevice = await new TestDevice(server.url).signIn(member);
    onTestFinished(() => secondDevice.close());
    await secondDevice.account.devices.disconnectSource('healthHub');
    await secondDevice.account.sync.synchronize();

    await device.account.refresh();

    expect(device.account.devices.hubState.getState()).toBeNull();
    expect(await fetchLinkStatus(member)).toBe('revoked');
  });
});

describe('a provider', () => {
  it('is read when the app opens', async ({ server, device, member }) => {
    await linkProvider(server, member, 'scaleC');

    await device.restart();

    await expect.poll(() => fetchRecords(member, 'measurements')).toHaveLength(8);
  });

  it('reports an outage to Sync now', async ({ server, device, member }) => {
    await device.account.refresh();
    const { account } = await linkProvider(server, member, 'scaleC');
    account.fault = 'outage';

    await expect(device.account.devices.syncSource('scaleC')).rejects.toMatchObject({
      body: { code: 'provider_unavailable' },
    });
  });

  it('is not connected when she closes the consent page', async ({ device }) => {
    device.services.openConsentPage = async () => null;

    expect(await device.account.devices.connectSource('watchA')).toBe(false);
  });
});
