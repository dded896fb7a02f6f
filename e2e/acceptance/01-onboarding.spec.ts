import { expect, test } from '../support/fixtures';
import { completeOnboarding, signUp } from '../support/onboarding';
import { getText } from '../support/phone';

test('a new member finishes onboarding and sees an empty Today that waits for a coach', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await signUp(page, 'acceptance-1@example.com');
  await completeOnboarding(page);

  await expect(getText(page, 'Waiting for coach')).toBeVisible();
  await expect(getText(page, 'No habits yet')).toBeVisible();
  await expect(getText(page, 'Nothing logged today')).toBeVisible();
  await expect(getText(page, 'No steps or sleep yet')).toBeVisible();
});
