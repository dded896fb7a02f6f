import { type Href, router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import type { MeasurementField } from '@core/progress/schemas';

import { Button } from '@/components/Button';
import { AddPhotosButton, PhotosPanel } from '@/components/photos/PhotosPanel';
import { BadgesPanel } from '@/components/progress/BadgesPanel';
import { MemberGoals } from '@/components/progress/MemberGoals';
import { MemberMeasurements } from '@/components/progress/MemberMeasurements';
import { Screen } from '@/components/Screen';
import { SegmentedTabs } from '@/components/SegmentedTabs';
import { InitialSyncGate } from '@/components/sync/InitialSyncGate';
import { TabHeader } from '@/components/TabHeader';
import { useGoalCelebration } from '@/hooks/progress/useGoalCelebration';
import { useAccount } from '@/hooks/useAccount';
import { useHasRecentRecords } from '@/hooks/useSyncStatus';
import { t } from '@/i18n';

const SECTIONS = ['goals', 'body', 'photos', 'badges'] as const;
const LIST_SECTIONS: readonly string[] = ['body', 'badges'];

function AddButton({ label, href }: { label: string; href: Href }): ReactNode {
  return <Button icon={Plus} label={label} onPress={() => router.push(href)} />;
}

export default function ProgressScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? 'goals';
  const [field, setField] = useState<MeasurementField>('weightKg');
  const { refresh } = useAccount();
  const showsList = useHasRecentRecords() && LIST_SECTIONS.includes(section);
  useGoalCelebration();

  const footers = {
    goals: <AddButton label={t('progress.goals.add')} href="/edit-goal" />,
    body: (
      <AddButton
        label={t('progress.measurements.add')}
        href={{ pathname: '/log-weight', params: { field } }}
      />
    ),
    photos: <AddPhotosButton />,
    badges: null,
  };

  return (
    <Screen
      header={
        <>
          <TabHeader
            overline={t('common.tabs.progress')}
            title={t(`progress.sections.${section}.title`)}
          />
          <SegmentedTabs
            options={SECTIONS.map((value) => ({
              value,
              label: t(`progress.sections.${value}.tab`),
            }))}
            value={section}
            onChange={(value) => router.setParams({ section: value })}
          />
        </>
      }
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
