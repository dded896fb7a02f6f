import { act, renderRouter } from 'expo-router/testing-library';

import type { User } from '@core/accounts/schemas';
import type { Change } from '@core/sync/collections';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime, type Runtime } from '@/lib/createRuntime';
import type { Services } from '@/services/Services';

import { createFakeAccountsApi } from '../standIns/accountsApi';
import { createUser } from './fixtures';
import { createTestServices } from './testServices';

export const FAKE_PASSWORD = 'test-password';

interface RenderOptions {
  url?: string;
  user?: Partial<User>;
  isSignedIn?: boolean;
  /** The member's records on the server. Later pushes fail as they would offline. */
  changes?: Change[];
  /** Response bodies by `METHOD /path`. */
  responses?: Record<string, unknown>;
  services?: Partial<Services>;
}

/** Renders the real routes under jest-expo, with in-memory services. Timers become fake. */
export async function renderApp({
  url = '/',
  isSignedIn = true,
  changes = [],
  ...options
}: RenderOptions = {}): Promise<Runtime> {
  const user = createUser(options.user);
  const responses = {
    [`GET /members/${user.id}/records`]: { items: changes },
    ...options.responses,
  };
  const httpAdapter = createFakeAccountsApi([{ user, password: FAKE_PASSWORD }], responses);
  const runtime = createRuntime(createTestServices({ httpAdapter, ...options.services }));

  // Not awaited before rendering, so that the account's timers are created after they become fake.
  const signIn = isSignedIn
    ? runtime.session.signIn({ email: user.email, password: FAKE_PASSWORD })
    : undefined;
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  await act(async () => {
    await signIn;
    await runtime.session.getAccount()?.sync.synchronize();
  });
  return runtime;
}
