import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { InitialSyncGate } from '../sync/InitialSyncGate';
import { UnavailableState } from '../UnavailableState';

/** The screen for a link to a workout, a draft or a log that no longer exists. */
export function WorkoutNotFound(): ReactNode {
  return (
    <Screen header={<NavigationHeader />}>
      <InitialSyncGate>
        <UnavailableState
          icon={SearchX}
          title={t('training.notFound.title')}
          message={t('training.notFound.message')}
        />
      </InitialSyncGate>
    </Screen>
  );
}
