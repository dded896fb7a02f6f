import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FIXED_LINK_CODE } from '@dev/standIns/accountsApi';
import { FAKE_PASSWORD, renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/screenActions';

async function submitCredentials(email, password) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressControl('Sign in');
}

describe('Sign in', () => {
  it.each([
    ['member', 'Today'],
    ['coach', 'Clients'],
  ])("opens the %s's tabs", async (role, tabName) => {
    await renderApp({ isSignedIn: false, user: { role } });

    await submitCredentials('maya@example.com', FAKE_PASSWORD);

    expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
  });

  it('keeps the address after a wrong password', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('maya@example.com', 'wrong');
    await screen.findByText(/don't match/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  it('explains a malformed address', async () => {
    await renderApp({ isSignedIn: false });

    await submitCredentials('maya@', FAKE_PASSWORD);

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeVisible();
  });

  it('carries the typed address over to Sign up', async () => {
    await renderApp({ isSignedIn: false });
    fireEvent.changeText(await screen.findByLabelText('Email'), 'rosa@example.com');

    await pressControl('Create an account');

    expect(screen).toHavePathname('/sign-up');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('rosa@example.com');
  });

  it('offers another link after an expired one', async () => {
    await renderApp({ url: '/open-link?code=expired', isSignedIn: false });

    await pressControl('Send another');

    expect(screen).toHavePathname('/request-link');
  });

  it('signs in through the deep link', async () => {
    const { session } = await renderApp({ isSignedIn: false });
    await session.requestLink({ email: 'maya@example.com', purpose: 'signIn' });

    await act(async () => router.push(`/open-link?code=${FIXED_LINK_CODE}`));

    expect(await screen.findByText('Waiting for coach')).toBeVisible();
  });
});

describe('onboarding', () => {
  it('keeps her input when she opens the verification link', async () => {
    const { session } = await renderApp({ user: { name: '' } });
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Maya Torres');
    await session.requestLink({ email: 'maya@example.com', purpose: 'verifyEmail' });

    await act(async () => router.push(`/open-link?code=${FIXED_LINK_CODE}`));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maya Torres');
  });
});
