import axios from 'axios';

import type { DeviceLink } from '@core/devices/deviceLink';
import type { ServerProvider } from '@core/devices/providers';
import { completeAuthorization } from '@server/devices/authorization';
import { syncGrant } from '@server/devices/syncGrant';

import type { DevServer } from '../startDevServer';
import { fetchRecords, type TestUser } from '../testing/testUsers';
import type { LocalAccount } from './LocalAccounts';

interface TestLink {
  account: LocalAccount;
  /** Reads the provider unless a backoff is running. Resolves to the link's record. */
  syncLink: () => Promise<DeviceLink | undefined>;
}

/** Starts an authorization as `member` and follows Allow on the consent page. */
export async function allowAccess(
  server: DevServer,
  member: TestUser,
  provider: ServerProvider,
): Promise<{ ticket: string; account: LocalAccount }> {
  const { data: authorization } = await member.api.post(`/devices/${provider}/authorization`, {});
  const { data: consentPage } = await axios.get<string>(authorization.url);
  const [, allowUrl = ''] = /href="([^"]+)">Allow/.exec(consentPage) ?? [];
  const { headers } = await axios.get(allowUrl.replaceAll('&amp;', '&'), {
    maxRedirects: 0,
    validateStatus: (status) => status === 302,
  });
  return {
    ticket: new URL(headers.location).searchParams.get('ticket') ?? '',
    account: server.providers.accounts.getAccount(allowUrl.split('=').at(-1)),
  };
}

/** Links a new provider account without queuing the first import, so the test controls each read. */
export async function linkProvider(
  server: DevServer,
  member: TestUser,
  provider: ServerProvider,
): Promise<TestLink> {
  const key = { memberId: member.id, provider };
  const { ticket, account } = await allowAccess(server, member, provider);
  await completeAuthorization(server.context, key, ticket);
  return {
    account,
    async syncLink() {
      await syncGrant(server.context, key, 0);
      return (await fetchRecords(member, 'deviceLinks')).find(({ id }) => id === provider);
    },
  };
}
