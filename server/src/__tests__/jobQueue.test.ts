import { describe, expect, onTestFinished } from 'vitest';

import { it } from '@dev/testing/serverFixture';

import { registerJob, startJobQueue, stopJobQueue } from '../jobs/jobQueue';

describe('registerJob', () => {
  it('runs each of 100 jobs once with two workers', async ({ server: { context } }) => {
    const otherQueue = await startJobQueue(context.database, context.logger);
    onTestFinished(() => stopJobQueue(otherQueue));
    const indexes = Array.from({ length: 100 }, (_, index) => index);
    const completedIndexes = [];
    const job = { name: 'record-index', runJob: async ({ index }) => completedIndexes.push(index) };
    await registerJob(context, job);
    await registerJob({ ...context, jobs: otherQueue }, job);

    await context.jobs.insert(indexes.map((index) => ({ name: job.name, data: { index } })));
    await expect.poll(() => context.jobs.getQueueSize(job.name, { before: 'completed' })).toBe(0);

    expect(completedIndexes.sort((left, right) => left - right)).toEqual(indexes);
  });
});
