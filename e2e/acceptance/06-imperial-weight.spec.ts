import { createTestMember } from '@dev/testing/testUsers';

import { expect, test } from '../support/fixtures';
import { getText } from '../support/phone';
import { fetchWeights, openProgress, submitWeighIn } from '../support/progress';

test('150 lb is stored as 68.0 kg and shown as 150 lb', async ({ openPhone, server }) => {
  const member = await createTestMember(server, { units: 'imperial' });
  const page = await openPhone(member);

  await submitWeighIn(page, '150');
  await openProgress(page, 'Body');

  await expect.poll(() => fetchWeights(member)).toEqual([68]);
  await expect(getText(page, '150 lb')).toBeVisible();
});
