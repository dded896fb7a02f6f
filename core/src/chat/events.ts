export type ChatServerEvents = object;
export type ChatClientEvents = object;
