import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { t } from '@/i18n';

import { SegmentedTabs } from '../SegmentedTabs';
import { TabHeader } from '../TabHeader';

export const PROGRESS_SECTIONS = ['goals', 'body', 'photos', 'badges'] as const;

export function ProgressHeader({
  section,
}: {
  section: (typeof PROGRESS_SECTIONS)[number];
}): ReactNode {
  const hasLongTitle = !useIsNarrowScreen() && section === 'body';
  return (
    <>
      <TabHeader
        overline={t('common.tabs.progress')}
        title={t(hasLongTitle ? 'progress.measurements.title' : `progress.sections.${section}`)}
      />
      <SegmentedTabs
        options={PROGRESS_SECTIONS.map((value) => ({
          value,
          label: t(`progress.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
    </>
  );
}
