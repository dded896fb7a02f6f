import type { ReactNode } from 'react';

export function TodayHabits(): ReactNode {
  return null;
}
