import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { type SessionStage, useSessionStage } from '@/hooks/accounts/useSession';

const HOME_ROUTES: Record<SessionStage, string> = {
  signedOut: '/sign-in',
  passwordRequired: '/setup',
  onboarding: '/setup',
  admin: '/setup',
  member: '/today',
  coach: '/clients',
};

export default function HomeRedirect(): ReactNode {
  return <Redirect href={HOME_ROUTES[useSessionStage()]} />;
}
