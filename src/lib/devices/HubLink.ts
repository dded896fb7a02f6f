import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '@core/common/dates';
import { createLinkEdit, type DeviceLink } from '@core/devices/deviceLink';
import { getImportRange, planImport } from '@core/devices/planImport';
import { listSkippedTypes } from '@core/devices/providers';
import type { Edit } from '@core/sync/collections';

import type { HealthSource } from '@/services/devices/HealthSource';
import { PersistedValue } from '@/storage/PersistedValue';

import type { AccountContext } from '../accounts/AccountContext';
import { getToday } from '../clock';
import { AppError } from '../errors';
import { type HubPosition, readHub } from './readHub';

interface HubState extends HubPosition {
  status: 'connected' | 'expired';
}

/** A locked phone or an exhausted quota is an expected failure, and leaves the link as it is. */
function throwHubError(error: unknown): never {
  throw new AppError({ code: 'health_hub_failed', message: String(error) });
}

/** This phone's connection to its health hub. */
export class HubLink {
  /** Null on a phone that has not connected, which neither reads its hub nor changes the link. */
  readonly state: PersistedValue<HubState | null>;
  private readonly source: HealthSource;
  private readonly mutex = new Mutex();

  constructor(private readonly context: AccountContext) {
    this.state = new PersistedValue<HubState | null>(context.storage, 'healthHub', null);
    this.source = context.services.healthSource;
  }

  /** Resolves to false if the member allowed nothing. */
  async requestAccess(): Promise<boolean> {
    await this.source.connect().catch(throwHubError);
    const initialState: HubState = {
      status: 'connected',
      startDate: getImportRange(getToday(), null).from,
      checkpoints: {},
    };
    return this.mutex.runExclusive(() => this.importIfAllowed(this.state.get() ?? initialState));
  }

  /** Expires the link when access is lost, and restores it when access returns. */
  importChanges(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { records, sync } = this.context;
      const state = this.state.get();
      if (!state) return;
      if (records.visible.get('deviceLinks', 'healthHub')?.status === 'revoked')
        return this.state.set(null);

      const hasAccess = await this.importIfAllowed(state);
      if (hasAccess || state.status === 'expired') return;
      await sync.saveEdits([createLinkEdit('healthHub', { status: 'expired' })]);
      await this.state.set({ ...state, status: 'expired' });
    });
  }

  revokeAccess(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.context.sync.saveEdits([createLinkEdit('healthHub', { status: 'revoked' })]);
      await this.state.set(null);
      await this.source.disconnect().catch(this.context.reportError);
    });
  }

  private async importIfAllowed(state: HubState): Promise<boolean> {
    const { records, sync, userId } = this.context;
    const types = await this.source.listReadableTypes().catch(throwHubError);
    // HealthKit reveals a denial only by hiding data that it returned before.
    const hasReadData = Object.keys(state.checkpoints).length > 0;
    if (types.length === 0 && (this.source.reportsPermissions || hasReadData)) return false;

    const today = getToday();
    const { batch, checkpoints, hasSyncFailed } = await readHub(
      this.source,
      types,
      state,
      today,
    ).catch(throwHubError);
    const timestamp = new Date().toISOString();
    const edits = [
      ...planImport(records.visible, batch, {
        provider: 'healthHub',
        memberId: userId,
        today,
        maxDate: today,
        timestamp,
      }),
      ...this.listLinkEdits(timestamp, {
        skippedTypes: listSkippedTypes('healthHub', types),
        hasSyncFailed,
      }),
    ];
    if (edits.length > 0) await sync.saveEdits(edits);
    // Stored after the records, so an interruption repeats the read and never skips it.
    await this.state.set({ ...state, status: 'connected', checkpoints });
    return true;
  }

  /** Repeated reads within a minute share one `lastSyncAt`, so they add nothing to the outbox. */
  private listLinkEdits(
    lastSyncAt: string,
    outcome: Pick<DeviceLink, 'skippedTypes' | 'hasSyncFailed'>,
  ): Edit[] {
    const link = this.context.records.visible.get('deviceLinks', 'healthHub');
    const isCurrent =
      link?.status === 'connected' &&
      link.skippedTypes.join() === outcome.skippedTypes.join() &&
      link.hasSyncFailed === outcome.hasSyncFailed &&
      link.lastSyncAt !== null &&
      Math.abs(Date.parse(lastSyncAt) - Date.parse(link.lastSyncAt)) < MINUTE_MS;
    return isCurrent
      ? []
      : [createLinkEdit('healthHub', { status: 'connected', lastSyncAt, ...outcome })];
  }
}
