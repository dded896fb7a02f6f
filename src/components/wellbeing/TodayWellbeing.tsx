import type { ReactNode } from 'react';

export function TodayWellbeing(): ReactNode {
  return null;
}
