import axios, { type AxiosInstance, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SERVER_TIME_HEADER } from '@core/sync/protocol';

import type { Services } from '@/services/Services';

const REQUEST_TIMEOUT_MS = 20_000;

interface ConnectionState {
  /** False after the network was lost or a request got no response, until the next response. */
  isOnline: boolean;
  /** The server's clock minus the device's clock. */
  clockOffsetMs: number;
}
export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>()(() => ({ isOnline: true, clockOffsetMs: 0 }));
}

export function getServerTimeMs(connection: ConnectionStore): number {
  return Date.now() + connection.getState().clockOffsetMs;
}

/** Creates an unauthenticated client that reports each outcome to `connection`. */
export function createHttpClient(
  services: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  connection: ConnectionStore,
): AxiosInstance {
  const recordResponse = (response: AxiosResponse): AxiosResponse => {
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    connection.setState(
      serverTimeMs
        ? { isOnline: true, clockOffsetMs: serverTimeMs - Date.now() }
        : { isOnline: true },
    );
    return response;
  };
  const client = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.response.use(recordResponse, (error: unknown) => {
    if (isAxiosError(error) && error.response) recordResponse(error.response);
    else if (!isCancel(error)) connection.setState({ isOnline: false });
    throw error;
  });
  return client;
}
