import type { ReactNode } from 'react';

import { getAvatarTone, getInitials } from '@core/accounts/profile';

import { getDisplayName } from '../lib/format';
import { Identity } from './Identity';

interface PersonProps {
  person: { name: string; email: string };
  caption?: string;
}

export function Person({ person, caption = person.email }: PersonProps): ReactNode {
  const displayName = getDisplayName(person);
  return (
    <Identity
      avatar={getInitials(displayName)}
      tone={getAvatarTone(displayName)}
      title={person.name || 'No name yet'}
      caption={caption}
    />
  );
}
