import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Screen } from '../Screen';
import { AppProviders } from './AppProviders';

/** Replaces the root layout after a render error. Retrying mounts a new navigator. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <AppProviders>
      <Screen>
        <Column fill justify="center">
          <EmptyState
            icon={CircleAlert}
            tone="habit"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.crash.action'), onPress: retry }}
          />
        </Column>
      </Screen>
    </AppProviders>
  );
}
