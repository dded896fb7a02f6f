import type { ReactNode } from 'react';

export function IntakeInvitation(): ReactNode {
  return null;
}
