import {
  type AuthorizationResponse,
  getReturnPath,
  type ServerProvider,
} from '@core/devices/providers';

import type { AccountContext } from '../accounts/AccountContext';

/** Resolves to false if the member declines or closes the consent page. */
export async function connectProvider(
  { api, services, sync }: AccountContext,
  provider: ServerProvider,
): Promise<boolean> {
  const { data } = await api.post<AuthorizationResponse>(`/devices/${provider}/authorization`, {});
  const returnUrl = await services.openConsentPage(data.url, getReturnPath(provider));
  const ticket = returnUrl && new URL(returnUrl).searchParams.get('ticket');
  if (!ticket) return false;
  await api.post(`/devices/${provider}/link`, { ticket });
  await sync.synchronize();
  return true;
}

export async function syncProvider(
  { api, sync }: AccountContext,
  provider: ServerProvider,
): Promise<void> {
  await api.post(`/devices/${provider}/sync`, {});
  await sync.synchronize();
}

export async function disconnectProvider(
  { api, sync }: AccountContext,
  provider: ServerProvider,
): Promise<void> {
  await api.delete(`/devices/${provider}/link`);
  await sync.synchronize();
}

/** The server reads in the background, and signals the records that it imports. */
export async function requestProviderSync({ api, records }: AccountContext): Promise<void> {
  const hasProvider = records.visible
    .list('deviceLinks')
    .some(({ provider, status }) => provider !== 'healthHub' && status === 'connected');
  if (hasProvider) await api.post('/devices/sync', {});
}
