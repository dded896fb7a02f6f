import type { ReactNode } from 'react';

export function TodayWorkout(): ReactNode {
  return null;
}
