import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { createTestPhoto } from '@dev/testing/testPhotos';
import { fetchRecords } from '@dev/testing/testUsers';

import { updatePhotoSharing } from '../photoSharing';

describe('updatePhotoSharing', () => {
  it('queues nothing offline', async ({ device, member, coach }) => {
    const photo = await createTestPhoto(member);
    await device.account.refresh();
    device.network = 'offline';
    await expect(updatePhotoSharing(device.account, photo.id, coach.id)).rejects.toThrow(
      'Network Error',
    );

    device.network = 'online';
    await device.account.refresh();

    expect(await fetchRecords(coach, 'progressPhotos', member.id)).toEqual([]);
  });

  it("shows the server's state after a lost response", async ({ device, member, coach }) => {
    const photo = await createTestPhoto(member);
    await device.account.refresh();
    device.network = 'losingResponses';
    await expect(updatePhotoSharing(device.account, photo.id, coach.id)).rejects.toThrow(
      'Network Error',
    );

    device.network = 'online';

    await expect
      .poll(() => device.account.records.visible.get('progressPhotos', photo.id), {
        timeout: 10_000,
      })
      .toMatchObject({ sharedWithCoach: true });
  });
});
