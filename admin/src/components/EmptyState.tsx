import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from './Tag';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'training',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className="card empty-state">
      <span className="avatar" data-tone={tone}>
        <Icon />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}
