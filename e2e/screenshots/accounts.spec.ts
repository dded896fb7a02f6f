import { getEmailedLink } from '@dev/testing/testServer';

import { captureScreen, getSeededLogin } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { enterIdentity, signUp } from '../support/onboarding';
import { getButton, getField, getText, openTab } from '../support/phone';

test('signed-out screens', async ({ openPhone, member, server }) => {
  const page = await openPhone();
  await getField(page, 'Email').fill('maya@example.com');
  await getField(page, 'Password').fill('wrong-password');
  await captureScreen(page, 'accounts/sign-in', { includesSmallPhone: true });

  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts/sign-in-refused');

  await getButton(page, 'Create an account').click();
  await getField(page, 'Email').fill('maya@');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'accounts/sign-up-invalid');

  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot it?').click();
  await captureScreen(page, 'accounts/request-link');

  await getField(page, 'Email').fill(member.email);
  await getButton(page, 'Send the link').click();
  await getText(page, 'Check your email').waitFor();
  await captureScreen(page, 'accounts/link-sent');

  await page.goto('/open-link?code=expired');
  await getText(page, "That link didn't work").waitFor();
  await captureScreen(page, 'accounts/link-expired');

  await page.goto(`/open-link${getEmailedLink(server, member.email).search}`);
  await getText(page, 'Choose a password').waitFor();
  await captureScreen(page, 'accounts/choose-password');
});

test('an emailed link without a connection', async ({ openPhone }) => {
  const page = await openPhone();
  const heldRequests = [];
  await page.route('**/auth/link/verify', (route) => heldRequests.push(route));
  await page.goto('/open-link?code=example');
  await getText(page, 'Signing you in').waitFor();
  await captureScreen(page, 'accounts/link-verifying');

  await heldRequests[0].abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'accounts/link-offline');
});

test('onboarding', async ({ openPhone }) => {
  const page = await openPhone();
  await signUp(page, 'rosa@example.com');
  await getField(page, 'Name').waitFor();
  await captureScreen(page, 'accounts/onboarding-1-identity');

  await enterIdentity(page);
  await openTab(page, 'Imperial');
  await getField(page, 'Height, feet').fill('5');
  await getField(page, 'Height, inches').fill('6');
  await getField(page, 'Weight').fill('900');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'accounts/onboarding-2-body-invalid', { includesSmallPhone: true });

  await getField(page, 'Weight').fill('150');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'accounts/onboarding-3-goal');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'accounts/onboarding-4-notifications');

  await getButton(page, 'Not now').click();
  await getText(page, 'Waiting for coach').waitFor();
  await captureScreen(page, 'today/new-member', { includesSmallPhone: true });
});

test('admin account and unknown route', async ({ openPhone }) => {
  const page = await openPhone(getSeededLogin('admin', 'admin'));
  await captureScreen(page, 'accounts/admin');

  await page.goto('/no-such-page');
  await getButton(page, 'Go to Sorrel').waitFor();
  await captureScreen(page, 'accounts/not-found');
});

test('a failed launch', async ({ openPhone }) => {
  const page = await openPhone(null, {
    preparePage: (page) =>
      page.addInitScript(() => {
        console.error = () => undefined;
        localStorage.setItem('session', '{');
      }),
  });
  await getButton(page, 'Start again').waitFor();
  await captureScreen(page, 'accounts/crash');
});
