import type { ErrorBody } from '../common/api';
import type {
  Message,
  Receipt,
  SendRequest,
  Thread,
  ThreadReference,
  ThreadStatus,
} from './schemas';

export type EventResponse<Result> = (Result & { error?: undefined }) | { error: ErrorBody };

type AcknowledgedEvent<Request, Result> = (
  request: Request,
  acknowledge: (response: EventResponse<Result>) => void,
) => void;

/** Each reaches the participants' sockets, except the socket that caused it. */
export interface ChatServerEvents {
  'message:new': (event: { message: Message; thread: ThreadStatus }) => void;
  'message:delivered': (event: { thread: ThreadStatus }) => void;
  'message:read': (event: { thread: ThreadStatus }) => void;
}

export interface ChatClientEvents {
  'message:send': AcknowledgedEvent<SendRequest, { message: Message }>;
  'message:delivered': AcknowledgedEvent<Receipt, { thread: ThreadStatus }>;
  'message:read': AcknowledgedEvent<Receipt, { thread: ThreadStatus }>;
  /** Confirms access and returns the current thread. Delivery does not depend on it. */
  'thread:join': AcknowledgedEvent<ThreadReference, { thread: Thread }>;
}
