import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountProvider } from '@/components/navigation/AccountStack';
import { AppProviders } from '@/components/navigation/AppProviders';
import { ScreenStack } from '@/components/navigation/ScreenStack';
import { TimezoneReloader } from '@/components/navigation/TimezoneReloader';
import { NotificationRouter } from '@/components/reminders/NotificationRouter';
import { useSessionStage } from '@/hooks/accounts/useSession';
import { useAppStartup } from '@/hooks/useAppStartup';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

const FADE = { animation: 'fade' } as const;

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();
  const stage = useSessionStage();
  if (!isReady) return null;

  const hasTabs = stage === 'member' || stage === 'coach';
  return (
    <AppProviders>
      <ScreenStack>
        <Stack.Screen name="index" options={FADE} />
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="(auth)" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={stage !== 'signedOut' && !hasTabs}>
          <Stack.Screen name="setup" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'member'}>
          <Stack.Screen name="(member)" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'coach'}>
          <Stack.Screen name="(coach)" options={FADE} />
        </Stack.Protected>
        <Stack.Protected guard={hasTabs}>
          <Stack.Screen name="(common)" />
        </Stack.Protected>
      </ScreenStack>
      <TimezoneReloader />
      {hasTabs && (
        <AccountProvider>
          <NotificationRouter />
        </AccountProvider>
      )}
    </AppProviders>
  );
}
