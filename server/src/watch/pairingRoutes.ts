import { sessionResponseSchema } from '@core/accounts/schemas';
import {
  deviceApprovalSchema,
  deviceAuthorizationSchema,
  deviceNameSchema,
  deviceTokenRequestSchema,
} from '@core/watch/pairing';

import type { ServerContext } from '../context';
import type { App } from '../http/createApp';
import { approvePairing, redeemDeviceCode, startPairing } from './pairing';

/** The device authorization grant of RFC 8628, in this API's JSON conventions. */
export function registerPairingRoutes(app: App, context: ServerContext): void {
  const { attemptLimiter, database } = context;

  app.post(
    '/auth/device/code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Start pairing a watch',
        body: deviceNameSchema,
        response: { 200: deviceAuthorizationSchema },
      },
    },
    async ({ body, ip }) => {
      await attemptLimiter.countAttempt({ action: 'startPairing', ipAddress: ip });
      return startPairing(database, body.deviceName);
    },
  );

  app.post(
    '/auth/device/approve',
    {
      config: { access: ['member'] },
      schema: {
        summary: 'Approve the code that a watch shows',
        body: deviceApprovalSchema,
        response: { 200: deviceNameSchema },
      },
    },
    async ({ principal, body, ip }) => {
      // A success does not reset the counter, because anyone can obtain a valid code.
      await attemptLimiter.countAttempt({
        action: 'approvePairing',
        ipAddress: ip,
        account: principal.userId,
      });
      return approvePairing(database, principal, body.userCode);
    },
  );

  app.post(
    '/auth/device/token',
    {
      config: { access: 'public' },
      schema: {
        summary: "Poll for a watch's tokens",
        description: 'Fails with authorization_pending, slow_down or expired_token.',
        body: deviceTokenRequestSchema,
        response: { 200: sessionResponseSchema.omit({ user: true }) },
      },
    },
    ({ body }) => redeemDeviceCode(context, body.deviceCode),
  );
}
