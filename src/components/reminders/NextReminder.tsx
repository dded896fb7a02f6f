import type { ReactNode } from 'react';

export function NextReminder(): ReactNode {
  return null;
}
