import type { ChatClientEvents, ChatServerEvents } from '../chat/events';

/** Signals carry no user data. The receiver reads the changed resource through REST. */
export interface ServerEvents extends ChatServerEvents {
  'records:changed': (signal: { memberId: string }) => void;
  /** The receiver's own profile or coach changed. */
  'account:changed': () => void;
  /** `resource` is the first element of the query keys that became stale. */
  'resource:changed': (signal: { resource: string }) => void;
}

export type ClientEvents = ChatClientEvents;
