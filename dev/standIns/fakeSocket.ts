import { EventEmitter } from 'node:events';

import type { ClientEvents, ServerEvents } from '@core/common/socketEvents';

import type { AppSocket } from '@/services/socket';

interface PendingEvent {
  name: keyof ClientEvents;
  payload: object;
  resolve: (response: object) => void;
  reject: (error: Error) => void;
}

/** An in-process emitter in place of the Socket.IO client. The test takes the server's part. */
class FakeSocket extends EventEmitter {
  connected = false;
  /** The app's events that await an acknowledgement, oldest first. */
  readonly pendingEvents: PendingEvent[] = [];
  private isServerReachable = false;

  connect(): this {
    if (this.connected || !this.isServerReachable) return this;
    this.connected = true;
    this.emit('connect');
    return this;
  }

  disconnect(): this {
    this.connected = false;
    this.pendingEvents.splice(0).forEach(({ reject }) => reject(new Error('The socket closed')));
    return this;
  }

  /** Starts no timer. A test causes a timeout with `expireNextEvent`. */
  timeout(): this {
    return this;
  }

  emitWithAck(name: keyof ClientEvents, payload: object): Promise<object> {
    return new Promise((resolve, reject) => {
      this.pendingEvents.push({ name, payload, resolve, reject });
    });
  }

  /** Connects or disconnects. A new socket stays disconnected until this is called. */
  setServerReachable(isReachable: boolean): void {
    this.isServerReachable = isReachable;
    if (isReachable) this.connect();
    else this.disconnect();
  }

  receiveEvent<Name extends keyof ServerEvents>(
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    this.emit(name, ...payload);
  }

  acknowledgeNextEvent(response: object): void {
    this.takeNextEvent().resolve(response);
  }

  expireNextEvent(): void {
    this.takeNextEvent().reject(new Error('The acknowledgement timed out'));
  }

  private takeNextEvent(): PendingEvent {
    const event = this.pendingEvents.shift();
    if (!event) throw new Error('No event awaits an acknowledgement');
    return event;
  }
}

export function createFakeSocket(): FakeSocket & AppSocket {
  return new FakeSocket() as FakeSocket & AppSocket;
}
