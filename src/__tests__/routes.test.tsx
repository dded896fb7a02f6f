import { screen } from 'expo-router/testing-library';

import { listRoutes, SAMPLE_CHANGES, SAMPLE_RESPONSES } from '@dev/testing/appRoutes';
import { renderApp } from '@dev/testing/renderApp';
import { listStringsOutsideText } from '@dev/testing/renderedTree';

/** The celebration needs a workout that has just been finished. */
const REDIRECTS = { 'workout-celebration.tsx': '/today' };

describe.each([
  { audience: 'a visitor', groups: ['(auth)'], options: { isSignedIn: false } },
  { audience: 'a member', groups: ['(member)', '(common)'], options: {} },
  { audience: 'a coach', groups: ['(coach)'], options: { user: { role: 'coach' } } },
])('for $audience', ({ groups, options }) => {
  it.each(listRoutes(...groups))('$file renders', async ({ file, url }) => {
    await renderApp({ url, changes: SAMPLE_CHANGES, responses: SAMPLE_RESPONSES, ...options });

    expect(screen).toHavePathname(REDIRECTS[file] ?? url.split('?')[0]);
    expect(listStringsOutsideText()).toEqual([]);
  });
});

describe('outside the route groups', () => {
  it.each([
    ["Let's start with you", { user: { name: '' } }],
    ['Choose a password', { user: { hasPassword: false } }],
    ['Admins work in the console', { user: { role: 'admin' } }],
    ["That link didn't work", { url: '/open-link?code=unknown', isSignedIn: false }],
    ["We can't find that page", { url: '/unknown' }],
  ])('"%s" renders', async (title, options) => {
    await renderApp(options);

    expect(await screen.findByText(title)).toBeVisible();
  });
});

describe('after a render error', () => {
  it('offers to start again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const secureStore = { getItem: () => Promise.reject(new Error('keychain unavailable')) };

    await renderApp({
      isSignedIn: false,
      services: { secureStore, crashReporter: { reportError: jest.fn() } },
    });

    expect(await screen.findByRole('button', { name: 'Start again' })).toBeVisible();
  });
});
