import { describe, expect, it, vi } from 'vitest';

import type { HealthSample } from '@core/devices/samples';
import { FakeHealthSource } from '@dev/standIns/devices';

import { readHub } from '../readHub';

const startDate = '2025-01-01';
const tuesdaySample: HealthSample = {
  type: 'weight',
  externalId: 'a',
  date: '2025-01-07',
  value: 65,
};

/** Reads `sample` on Monday. The hub does not return it again. */
async function readOnMonday(sample = tuesdaySample) {
  const hub = new FakeHealthSource();
  const readSince = vi
    .spyOn(hub, 'readSince')
    .mockResolvedValueOnce({ samples: [sample], deletedIds: [], cursor: 'monday' });
  const { checkpoints } = await readHub(
    hub,
    ['weight'],
    { startDate, checkpoints: {} },
    '2025-01-06',
  );
  const readOnTuesday = () =>
    readHub(hub, ['weight', 'meals'], { startDate, checkpoints }, '2025-01-07');
  return { readSince, readOnTuesday };
}

describe('readHub', () => {
  it('returns a sample that was logged ahead again on its date', async () => {
    const { readOnTuesday } = await readOnMonday();

    expect(await readOnTuesday()).toMatchObject({
      batch: { samples: [tuesdaySample] },
      checkpoints: { weight: { futureSamples: [] } },
    });
  });

  it('drops a sample that was logged ahead once the hub returns a newer version', async () => {
    const { readSince, readOnTuesday } = await readOnMonday({
      ...tuesdaySample,
      date: '2025-01-08',
    });
    readSince.mockResolvedValueOnce({ samples: [tuesdaySample], deletedIds: [] });

    expect((await readOnTuesday()).checkpoints.weight.futureSamples).toEqual([]);
  });

  it('keeps the checkpoint of a type that fails', async () => {
    const { readSince, readOnTuesday } = await readOnMonday();
    readSince.mockRejectedValueOnce(new Error('Quota exceeded'));

    expect((await readOnTuesday()).checkpoints.weight).toMatchObject({
      cursor: 'monday',
      lastReadDate: '2025-01-06',
    });
  });

  it('rejects when every type fails', async () => {
    const { readSince, readOnTuesday } = await readOnMonday();
    readSince.mockRejectedValue(new Error('Quota exceeded'));

    await expect(readOnTuesday()).rejects.toThrow('Quota exceeded');
  });
});
