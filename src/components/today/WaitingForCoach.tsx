import type { ReactNode } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { IllustratedCard } from '../IllustratedCard';
import { Section } from '../Section';
import { IntakeInvitation } from '../wellbeing/IntakeInvitation';

export function WaitingForCoach(): ReactNode {
  // Her habits follow this card, and have their own heading once she has one.
  const hasHabits = useRecords('habits').length > 0;
  return (
    <>
      <IllustratedCard
        illustration="plank"
        title={t('accounts.waitingForCoach.title')}
        message={t('accounts.waitingForCoach.message')}
      >
        <IntakeInvitation />
      </IllustratedCard>
      {!hasHabits && <Section title={t('accounts.waitingForCoach.promptsTitle')} />}
    </>
  );
}
