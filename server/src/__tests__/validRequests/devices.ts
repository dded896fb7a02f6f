import { allowAccess } from '@dev/providers/testLinks';
import { pairTestWatch, requestPairingCode } from '@dev/testing/testWatches';

const params = { provider: 'scaleC' };

export const DEVICE_REQUESTS = {
  'POST /devices/:provider/authorization': () => ({ params }),
  'GET /devices/:provider/callback': () => ({ params, query: { state: 'state', code: 'code' } }),
  async 'POST /devices/:provider/link'({ server, member }) {
    const { ticket } = await allowAccess(server, member, params.provider);
    return { params, body: { ticket } };
  },
  'DELETE /devices/:provider/link': () => ({ params }),
  'POST /devices/:provider/sync': () => ({ params }),
  'POST /auth/device/code': () => ({ body: { deviceName: 'Pixel Watch' } }),
  async 'POST /auth/device/approve'({ server }) {
    const { userCode } = await requestPairingCode(server);
    return { body: { userCode } };
  },
  async 'POST /auth/device/token'({ server, member }) {
    const { userCode, deviceCode } = await requestPairingCode(server);
    await member.api.post('/auth/device/approve', { userCode });
    return { body: { deviceCode } };
  },
  async 'DELETE /watches/:watchId'({ server, member }) {
    await pairTestWatch(server, member);
    const [watch] = (await member.api.get('/watches')).data.items;
    return { params: { watchId: watch.id } };
  },
};
