import { describe, expect } from 'vitest';

import { createDraftFromPlan } from '@core/plans/draft';
import { createPlanDraft } from '@dev/testing/planFixtures';
import { it as serverIt } from '@dev/testing/serverFixture';
import { TestDevice } from '@dev/testing/TestDevice';
import { assignTestPlan, saveTestPlan } from '@dev/testing/testPlans';
import { fetchRecords } from '@dev/testing/testUsers';

const it = serverIt.extend<{ coachDevice: TestDevice }>({
  async coachDevice({ server, coach }, provide) {
    const device = await new TestDevice(server.url).signIn(coach);
    await provide(device);
    device.close();
  },
});

describe('a draft', () => {
  it('is not sent by a refresh', async ({ coachDevice, coach, member }) => {
    const plan = await saveTestPlan(coach);
    await assignTestPlan(coach, plan, member);
    const { plans, refresh } = coachDevice.account;
    await plans.drafts.saveDraft({ ...createDraftFromPlan(plan), title: 'Unfinished' });

    await refresh();

    expect(await fetchRecords(member, 'planAssignments')).toMatchObject([
      { title: 'Strong Start' },
    ]);
  });

  it('counts as unsent, so that signing out warns', async ({ coachDevice }) => {
    await coachDevice.account.plans.drafts.saveDraft(createPlanDraft());

    expect(coachDevice.account.countUnsentItems()).toBe(1);
  });
});

describe('publishDraft', () => {
  it('removes the stored draft', async ({ coachDevice }) => {
    const draft = createPlanDraft();
    await coachDevice.account.plans.drafts.saveDraft(draft);

    await coachDevice.account.plans.publishDraft(draft);
    await coachDevice.restart();

    expect(coachDevice.account.plans.drafts.getDraft(draft.id)).toBeUndefined();
  });

  it('keeps the draft when the response is lost', async ({ coachDevice }) => {
    const { plans } = coachDevice.account;
    const draft = createPlanDraft();
    await plans.drafts.saveDraft(draft);
    coachDevice.network = 'losingResponses';

    await expect(plans.publishDraft(draft)).rejects.toThrow('Network Error');

    expect(plans.drafts.getDraft(draft.id)).toMatchObject({ title: 'Strong Start' });
  });

  it('keeps an edit that was made during the request', async ({ coachDevice }) => {
    const { plans } = coachDevice.account;
    const draft = createPlanDraft();

    await Promise.all([
      plans.publishDraft(draft),
      plans.drafts.saveDraft({ ...draft, title: 'Later' }),
    ]);

    expect(plans.drafts.getDraft(draft.id)).toMatchObject({ title: 'Later', baseRevision: 1 });
  });
});

describe('a fetched plan', () => {
  it('is readable offline after a restart', async ({ coachDevice, coach }) => {
    const { id } = await saveTestPlan(coach);
    await coachDevice.account.plans.fetchPlan(id);
    coachDevice.network = 'offline';

    await coachDevice.restart();

    expect(await coachDevice.account.plans.readCachedPlan(id)).toMatchObject({
      title: 'Strong Start',
    });
  });
});
