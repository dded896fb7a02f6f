import { once } from 'node:events';

import { describe, expect, onTestFinished } from 'vitest';

import { it } from '@dev/testing/serverFixture';

import { registerJob, startJobQueue, stopJobQueue } from '../jobs/jobQueue';
import { lockTables } from './databaseFaults';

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

describe('stopJobQueue', () => {
  it('completes a job whose fetch was in flight', async ({ server }) => {
    const { context } = server;
    const job = { name: 'read-time', runJob: () => context.database.$client.query('select now()') };
    await context.jobs.createQueue(job.name);
    const jobId = await context.jobs.send(job.name, {});
    const jobs = await startJobQueue(context.database, context.logger);
    const releaseLock = await lockTables(server, ['pgboss.job']);
    await registerJob({ ...context, jobs }, job);

    await Promise.all([stopJobQueue(jobs), once(jobs, 'stopped').then(releaseLock)]);

    expect(await context.jobs.getJobById(job.name, jobId)).toMatchObject({ state: 'completed' });
  });
});
