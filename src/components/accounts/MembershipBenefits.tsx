import Dumbbell from 'lucide-react-native/icons/dumbbell';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const BENEFITS = [
  { name: 'coach', icon: MessageCircle, tone: 'nutrition' },
  { name: 'plan', icon: Dumbbell, tone: 'training' },
  { name: 'privacy', icon: LockKeyhole, tone: 'body' },
] as const;

export function MembershipBenefits(): ReactNode {
  return (
    <Section title={t('accounts.signUp.benefitsTitle')}>
      <ListCard>
        {BENEFITS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconAvatar icon={icon} tone={tone} />}
            title={t(`accounts.signUp.benefits.${name}.title`)}
            subtitle={t(`accounts.signUp.benefits.${name}.message`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
