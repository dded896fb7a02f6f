import type * as z from 'zod';

import { sessionResponseSchema, userSchema } from '@core/accounts/schemas';

const STORAGE_KEY = 'sorrel.console.session';

const sessionSchema = sessionResponseSchema.extend({
  user: userSchema.pick({ name: true, email: true }),
});
export type Session = z.infer<typeof sessionSchema>;

/** Returns null for a missing or malformed value. */
function readStoredSession(): Session | null {
  try {
    return sessionSchema.parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? ''));
  } catch {
    return null;
  }
}

/** Holds the admin's session, which all tabs of the browser share through `localStorage`. */
class SessionStore {
  private session = readStoredSession();
  private readonly listeners = new Set<() => void>();

  constructor() {
    window.addEventListener('storage', () => this.reloadSession());
  }

  getSession = (): Session | null => this.session;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  saveSession(session: Session): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(sessionSchema.parse(session)));
    this.reloadSession();
  }

  clearSession(): void {
    localStorage.removeItem(STORAGE_KEY);
    this.reloadSession();
  }

  private reloadSession(): void {
    this.session = readStoredSession();
    for (const listener of this.listeners) listener();
  }
}

export const sessionStore = new SessionStore();
