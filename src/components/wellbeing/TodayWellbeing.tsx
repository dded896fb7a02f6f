import { router } from 'expo-router';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { useWellbeingPrompts } from '@/hooks/wellbeing/useWellbeingPrompts';
import { t } from '@/i18n';

import { IconAvatar } from '../Avatar';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { SyncTag } from '../sync/SyncTag';

export function TodayWellbeing(): ReactNode {
  const { hasIntakePrompt, hasCheckInPrompt, hasCyclePrompt, todayCheckInId } =
    useWellbeingPrompts();
  if (!hasIntakePrompt && !hasCheckInPrompt && !hasCyclePrompt) return null;
  return (
    <Section title={t('wellbeing.todayTitle')}>
      <ListCard>
        {hasIntakePrompt && (
          <ListRow
            leading={<IconAvatar icon={ClipboardPen} tone="body" />}
            title={t('wellbeing.intake.invitation')}
            subtitle={t('wellbeing.intake.invitationDetail')}
            onPress={() => router.push('/edit-intake')}
          />
        )}
        {hasCheckInPrompt && (
          <ListRow
            leading={<IconAvatar icon={HeartPulse} tone="body" />}
            title={t('wellbeing.checkIn.title')}
            subtitle={t(todayCheckInId ? 'wellbeing.checkIn.done' : 'wellbeing.checkIn.due')}
            onPress={() => router.push('/log-check-in')}
          >
            {todayCheckInId ? <SyncTag collection="checkIns" id={todayCheckInId} /> : null}
          </ListRow>
        )}
        {hasCyclePrompt && (
          <ListRow
            leading={<IconAvatar icon={Droplet} tone="training" />}
            title={t('wellbeing.cycle.title')}
            subtitle={t('wellbeing.cycle.todayDetail')}
            onPress={() => router.push('/cycle')}
          />
        )}
      </ListCard>
    </Section>
  );
}
