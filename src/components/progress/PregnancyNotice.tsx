import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useUser } from '@/hooks/useAccount';
import { t } from '@/i18n';

import { Notice } from '../Notice';

export function PregnancyNotice(): ReactNode {
  const isMember = useUser().role === 'member';
  return (
    <Notice
      icon={Info}
      message={t(`progress.goals.${isMember ? 'pregnancyForMember' : 'pregnancyForCoach'}`)}
    />
  );
}
