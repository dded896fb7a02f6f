import type { ReactNode } from 'react';

export function IntakeSummaryLine(_props: { memberId: string }): ReactNode {
  return null;
}
