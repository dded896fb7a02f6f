import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import type { Exercise } from '@core/exercises/schemas';
import { it } from '@dev/testing/serverFixture';
import type { TestUser } from '@dev/testing/testUsers';

import { installCatalog } from '../installCatalog';
import { exercises } from '../tables';

async function fetchExercise({ api }: TestUser, exerciseId: string) {
  const { data } = await api.get<{ items: Exercise[] }>('/exercises');
  return data.items.find(({ id }) => id === exerciseId)!;
}

describe('GET /exercises', () => {
  it('lists the 68 catalog entries on a new server', async ({ member }) => {
    expect((await member.api.get('/exercises')).data.items).toHaveLength(68);
  });

  it('describes a timed exercise that is done on each side', async ({ coach }) => {
    expect(await fetchExercise(coach, 'hip-flexor-stretch')).toMatchObject({
      trackingType: 'duration',
      isPerSide: true,
    });
  });

  it('includes an archived exercise', async ({ server, admin }) => {
    await server.context.database
      .update(exercises)
      .set({ isArchived: true })
      .where(eq(exercises.id, 'crunch'));

    expect((await fetchExercise(admin, 'crunch')).isArchived).toBe(true);
  });

  it('returns 401 without a session', async ({ server }) => {
    expect((await fetch(`${server.url}/exercises`)).status).toBe(401);
  });
});

describe('installCatalog', () => {
  it("keeps an admin's edits", async ({ server, admin }) => {
    const { database } = server.context;
    const edits = {
      name: 'Press-up',
      cues: [],
      videoUrl: '/exercise-files/uploaded/0a/own.mp4',
      isArchived: true,
    };
    await database.update(exercises).set(edits).where(eq(exercises.id, 'push-up'));

    await installCatalog(database);

    expect(await fetchExercise(admin, 'push-up')).toMatchObject(edits);
  });

  it('updates the URL of a bundled file whose content changed', async ({ server, admin }) => {
    const { database } = server.context;
    const expectedUrl = (await fetchExercise(admin, 'deadlift')).videoUrl;
    await database
      .update(exercises)
      .set({ videoUrl: '/exercise-files/bundled/0a/deadlift.mp4' })
      .where(eq(exercises.id, 'deadlift'));

    await installCatalog(database);

    expect((await fetchExercise(admin, 'deadlift')).videoUrl).toBe(expectedUrl);
  });

  it('inserts each entry once when two connections run it together', async ({ server }) => {
    const { database } = server.context;
    await database.delete(exercises);

    await Promise.all([installCatalog(database), installCatalog(database)]);

    expect(await database.$count(exercises)).toBe(68);
  });
});
