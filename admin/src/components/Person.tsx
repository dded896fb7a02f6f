import type { ReactNode } from 'react';

import { getInitials } from '@core/accounts/profile';

import { getDisplayName } from '../lib/format';
import { Identity } from './Identity';
import type { Tone } from './Tag';

const AVATAR_TONES: Tone[] = ['training', 'nutrition', 'habit', 'body'];

function getAvatarTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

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
