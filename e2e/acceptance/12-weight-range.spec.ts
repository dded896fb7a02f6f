import { expect, test } from '../support/fixtures';
import { fetchWeights, submitWeighIn } from '../support/progress';

test('a weight of 400 kg is rejected with a range message', async ({ openPhone, member }) => {
  const page = await openPhone(member);

  await submitWeighIn(page, '400');

  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 25 and 300 kg.');
  expect(await fetchWeights(member)).toEqual([]);
});
