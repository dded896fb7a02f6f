import axios from 'axios';

import type { DeviceAuthorization } from '@core/watch/pairing';

import type { TestServer } from './testServer';
import type { TestUser } from './testUsers';

export async function requestPairingCode(
  { api }: TestServer,
  deviceName = 'Pixel Watch',
): Promise<DeviceAuthorization> {
  return (await api.post('/auth/device/code', { deviceName })).data;
}

/** Returns `member` with the tokens and the client of a newly paired watch. */
export async function pairTestWatch(
  server: TestServer,
  member: TestUser,
  deviceName?: string,
): Promise<TestUser> {
  const { deviceCode, userCode } = await requestPairingCode(server, deviceName);
  await member.api.post('/auth/device/approve', { userCode });
  const { data: tokens } = await axios.post(`${server.url}/auth/device/token`, { deviceCode });
  const api = server.api.create({ headers: { Authorization: `Bearer ${tokens.accessToken}` } });
  return { ...member, ...tokens, api };
}
