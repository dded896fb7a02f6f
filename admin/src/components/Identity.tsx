import type { ReactNode } from 'react';

import type { Tone } from './Tag';

interface IdentityProps {
  /** Initials or an icon. */
  avatar: ReactNode;
  tone: Tone;
  title: string;
  caption: string;
}

export function Identity({ avatar, tone, title, caption }: IdentityProps): ReactNode {
  return (
    <span className="identity">
      <span className="avatar" data-tone={tone} aria-hidden>
        {avatar}
      </span>
      <span className="identity-text">
        <strong className="row-title">{title}</strong>
        <span className="caption">{caption}</span>
      </span>
    </span>
  );
}
