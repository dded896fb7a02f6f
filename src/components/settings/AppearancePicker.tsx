import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useShowError } from '@/hooks/useShowError';
import { t } from '@/i18n';

import { SegmentedTabs } from '../SegmentedTabs';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearancePicker(): ReactNode {
  const { appearance } = useRuntime();
  const showError = useShowError();
  const options = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));
  return (
    <SegmentedTabs
      options={options}
      value={useStore(appearance.store)}
      onChange={(value) => appearance.set(value).catch(showError)}
    />
  );
}
