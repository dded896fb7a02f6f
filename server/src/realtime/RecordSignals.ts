import { listUserRooms } from './signals';
import type { SocketServer } from './socketServer';

export interface ChangedMember {
  id: string;
  coachId: string | null;
}

/** Each publication is a NOTIFY, which costs a busy server a fifth of a push. */
const MIN_PUBLISH_INTERVAL_MS = 50;

/**
 * Emits `records:changed` to a member and her coach. The sockets of this process receive it at
 * once. Other processes receive the signals in batches, at most one per `MIN_PUBLISH_INTERVAL_MS`.
 */
export class RecordSignals {
  private unpublishedMembers: ChangedMember[] = [];
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly sockets: SocketServer) {
    sockets.on('records:changed', (members) =>
      members.forEach((member) => this.emitLocally(member)),
    );
  }

  sendSignal({ id, coachId }: ChangedMember): void {
    this.emitLocally({ id, coachId });
    this.unpublishedMembers.push({ id, coachId });
    if (!this.timer) this.publishBatch();
  }

  /** Publishes the remaining signals. Must precede closing the adapter. */
  close(): void {
    this.publishBatch();
    clearTimeout(this.timer);
  }

  private emitLocally({ id, coachId }: ChangedMember): void {
    this.sockets.local.to(listUserRooms([id, coachId])).emit('records:changed', { memberId: id });
  }

  private publishBatch(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (this.unpublishedMembers.length === 0) return;
    this.sockets.serverSideEmit('records:changed', this.unpublishedMembers);
    this.unpublishedMembers = [];
    this.timer = setTimeout(() => this.publishBatch(), MIN_PUBLISH_INTERVAL_MS);
  }
}
