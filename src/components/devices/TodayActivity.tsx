import type { ReactNode } from 'react';

export function TodayActivity(): ReactNode {
  return null;
}
