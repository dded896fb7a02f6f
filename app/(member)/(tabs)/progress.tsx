import { type Href, router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { MeasurementField } from '@core/progress/schemas';

import { Button } from '@/components/Button';
import { PhotosPanel } from '@/components/photos/PhotosPanel';
import { BadgesPanel } from '@/components/progress/BadgesPanel';
import { MemberGoals } from '@/components/progress/MemberGoals';
import { MemberMeasurements } from '@/components/progress/MemberMeasurements';
import { PROGRESS_SECTIONS, ProgressHeader } from '@/components/progress/ProgressHeader';
import { Screen } from '@/components/Screen';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { useGoalCelebration } from '@/hooks/progress/useGoalCelebration';
import { useAccount } from '@/hooks/useAccount';
import { useHasRecentRecords } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

function AddButton({ label, href }: { label: string; href: Href }): ReactNode {
  return <Button icon={Plus} label={label} onPress={() => router.push(href)} />;
}

export default function ProgressScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = PROGRESS_SECTIONS.find((name) => name === params.section) ?? 'goals';
  const [field, setField] = useState<MeasurementField>('weightKg');
  const { refresh } = useAccount();
  const showsList = useHasRecentRecords() && (section === 'body' || section === 'badges');
  useGoalCelebration();

  const footers = {
    goals: <AddButton label={t('progress.goals.add')} href="/edit-goal" />,
    body: (
      <AddButton
        label={t('progress.measurements.add')}
        href={{ pathname: '/log-weight', params: { field } }}
      />
    ),
    photos: <AddButton label={t('media.photos.add')} href="/add-photos" />,
    badges: null,
  };

  return (
    <Screen
      header={<ProgressHeader section={section} />}
      footer={footers[section]}
      isScrollable={!showsList}
      onRefresh={refresh}
    >
      <InitialSyncGate>
        {section === 'goals' && <MemberGoals />}
        {section === 'body' && <MemberMeasurements field={field} onFieldChange={setField} />}
        {section === 'photos' && <PhotosPanel />}
        {section === 'badges' && <BadgesPanel />}
      </InitialSyncGate>
    </Screen>
  );
}
