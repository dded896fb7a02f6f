import BellOff from 'lucide-react-native/icons/bell-off';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { ListCard } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const EFFECTS = [
  { name: 'workouts', icon: Dumbbell, tone: 'training' },
  { name: 'streaks', icon: Flame, tone: 'habit' },
  { name: 'reminders', icon: BellOff, tone: 'nutrition' },
  { name: 'coach', icon: UserRound, tone: 'body' },
] as const;

export function PauseEffects(): ReactNode {
  return (
    <Section title={t('wellbeing.pause.effectsTitle')}>
      <ListCard>
        {EFFECTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            titleVariant="bodyMedium"
            leading={<Icon icon={icon} color={tone} />}
            title={t(`wellbeing.pause.effects.${name}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
