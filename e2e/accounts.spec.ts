import { getEmailedLink } from '@dev/testing/testServer';
import { endSessions } from '@server/accounts/sessions';

import { expect, test } from './support/fixtures';
import { completeOnboarding, enterIdentity, signUp } from './support/onboarding';
import { getButton, getField, getText, goOffline, goOnline, restartApp } from './support/phone';

const OFFLINE_LINE = "You're offline. Logging still works.";

async function requestLink(page, buttonName, email) {
  await getField(page, 'Email').fill(email);
  await getButton(page, buttonName).click();
  await getButton(page, 'Send the link').click();
  await getText(page, 'Check your email').waitFor();
}

function openEmailedLink(page, server, email) {
  return page.goto(`/open-link${getEmailedLink(server, email).search}`);
}

test('signs in with an emailed link', async ({ openPhone, server, member }) => {
  const page = await openPhone();
  await requestLink(page, 'Email me a link', member.email);

  await openEmailedLink(page, server, member.email);

  await expect(getText(page, /, Maya$/)).toBeVisible();
});

test('replaces a forgotten password', async ({ openPhone, server, member }) => {
  const page = await openPhone();
  await requestLink(page, 'Forgot it?', member.email);
  await openEmailedLink(page, server, member.email);

  await getField(page, 'New password').fill('another-password');
  await getButton(page, 'Save password').click();
  await getText(page, /, Maya$/).waitFor();

  const response = await server.api.post('/auth/login', {
    email: member.email,
    password: 'another-password',
  });
  expect(response.status).toBe(200);
});

test('confirms the address of a new account without asking for a new password', async ({
  openPhone,
  server,
}) => {
  const page = await openPhone();
  await signUp(page, 'confirm@example.com');
  await completeOnboarding(page);
  await getText(page, 'Waiting for coach').waitFor();

  await openEmailedLink(page, server, 'confirm@example.com');

  await expect(getText(page, 'Your email is confirmed.')).toBeVisible();
  await expect(getText(page, 'Waiting for coach')).toBeVisible();
});

test('refuses a member under 18', async ({ openPhone }) => {
  const page = await openPhone();
  await signUp(page, 'minor@example.com');

  await enterIdentity(page, '2020-01-01');

  await expect(getText(page, 'Sorrel is for adults aged 18 and over.')).toBeVisible();
});

test('launches offline with the cached session, and notices the reconnection', async ({
  openPhone,
  member,
}) => {
  const page = await openPhone(member);
  await goOffline(page);
  await restartApp(page);
  await expect(getText(page, OFFLINE_LINE)).toBeVisible();

  await goOnline(page);

  await expect(getText(page, OFFLINE_LINE)).toBeHidden();
});

test('returns to Sign in when the server ends the session', async ({
  openPhone,
  server,
  member,
}) => {
  const page = await openPhone(member);

  await endSessions(server.context, { userId: member.id });

  await expect(getField(page, 'Email')).toHaveValue(member.email);
});
