import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export type Tone = 'training' | 'nutrition' | 'habit' | 'body' | 'neutral' | 'error';

export interface TagProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

export function Tag({ tone, icon: Icon, label }: TagProps): ReactNode {
  return (
    <span className="tag" data-tone={tone}>
      <Icon />
      {label}
    </span>
  );
}
