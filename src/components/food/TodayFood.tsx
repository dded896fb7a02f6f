import type { ReactNode } from 'react';

export function TodayFood(): ReactNode {
  return null;
}
