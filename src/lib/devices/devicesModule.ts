import type { Provider } from '@core/sync/recordFields';

import type { AccountContext, AccountModule } from '../accounts/AccountContext';
import { AppError } from '../errors';
import { HubLink } from './HubLink';
import {
  connectProvider,
  disconnectProvider,
  requestProviderSync,
  syncProvider,
} from './providerLinks';

export interface DevicesModule extends AccountModule {
  hubState: HubLink['state']['store'];
  /** Resolves to false if the member gave no access. */
  connectSource: (provider: Provider) => Promise<boolean>;
  syncSource: (provider: Provider) => Promise<void>;
  disconnectSource: (provider: Provider) => Promise<void>;
}

export function createDevicesModule(context: AccountContext): DevicesModule {
  const hub = new HubLink(context);
  return {
    hubState: hub.state.store,
    load: () => hub.state.load(),
    async refresh() {
      await Promise.all([
        hub.importChanges(),
        requestProviderSync(context).catch(context.reportError),
      ]);
      // A background task ends when this resolves, so the imports must be sent by then.
      if (hub.state.get() && context.records.getOutbox().length > 0)
        await context.sync.synchronize();
    },
    connectSource: (provider) =>
      provider === 'healthHub' ? hub.requestAccess() : connectProvider(context, provider),
    async syncSource(provider) {
      await (provider === 'healthHub' ? hub.importChanges() : syncProvider(context, provider));
      if (context.records.visible.get('deviceLinks', provider)?.hasSyncFailed)
        throw new AppError({
          code: 'provider_unavailable',
          message: `Reading provider ${provider} failed`,
        });
    },
    disconnectSource: (provider) =>
      provider === 'healthHub' ? hub.revokeAccess() : disconnectProvider(context, provider),
  };
}
