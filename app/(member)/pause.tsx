import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';

import { compareStrings } from '@core/common/dates';
import { findUnfinishedPause } from '@core/wellbeing/pauses';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { NavigationHeader } from '@/components/NavigationHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { PauseCard } from '@/components/wellbeing/PauseCard';
import { PauseEffects } from '@/components/wellbeing/PauseEffects';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { formatPause } from '@/lib/wellbeing/formatWellbeing';

function openPauseForm(pauseId?: string): void {
  router.push({ pathname: '/edit-pause', params: { pauseId } });
}

export default function PauseScreen(): ReactNode {
  const today = useToday();
  const pauses = useRecords('pauses');
  const unfinishedPause = findUnfinishedPause(pauses, today);
  const otherPauses = pauses
    .filter((pause) => pause !== unfinishedPause)
    .sort((left, right) => compareStrings(right.startDate, left.startDate));

  return (
    <Screen header={<NavigationHeader title={t('wellbeing.pause.title')} />}>
      <InitialSyncGate>
        {unfinishedPause ? (
          <PauseCard pause={unfinishedPause} onEdit={() => openPauseForm(unfinishedPause.id)} />
        ) : (
          <EmptyState
            icon={CirclePause}
            tone="body"
            title={t('wellbeing.pause.emptyTitle')}
            message={t('wellbeing.pause.emptyMessage')}
            action={{ label: t('wellbeing.pause.start'), onPress: openPauseForm }}
          />
        )}
      </InitialSyncGate>
      <PauseEffects />
      {otherPauses.length > 0 && (
        <Section title={t('wellbeing.pause.otherPauses')}>
          <ListCard>
            {otherPauses.map((pause) => (
              <ListRow
                key={pause.id}
                titleVariant="bodyMedium"
                title={formatPause(pause, today)}
                subtitle={t(`wellbeing.pause.reasons.${pause.reason}`)}
                onPress={() => openPauseForm(pause.id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
