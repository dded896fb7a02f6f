import type { ReactNode } from 'react';

export function NotificationRouter(): ReactNode {
  return null;
}
