import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { Introduction } from '../Introduction';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';

interface SettingsPageProps {
  title: string;
  message?: string;
  footer?: ReactNode;
  keyboardClearance?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A screen that opens from Settings. */
export function SettingsPage({
  title,
  message,
  children,
  ...screenProps
}: SettingsPageProps): ReactNode {
  return (
    <Screen header={<NavigationHeader title={t('common.settings')} />} {...screenProps}>
      <Introduction title={title} message={message} />
      {children}
    </Screen>
  );
}
