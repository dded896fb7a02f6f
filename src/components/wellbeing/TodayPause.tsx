import type { ReactNode } from 'react';

export function TodayPause(): ReactNode {
  return null;
}
