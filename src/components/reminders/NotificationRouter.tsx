import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { returnToScreen } from '@/lib/navigation';

/** These screens may be open below the current one, and must not open a second time. */
const SINGLE_INSTANCE_URLS = ['/chat', '/log-workout'];

function openNotificationUrl(url: string): void {
  if (SINGLE_INSTANCE_URLS.includes(url)) returnToScreen(url);
  else router.navigate(url);
}

/** Opens the screen of a tapped notification. */
export function NotificationRouter(): ReactNode {
  const { pushGateway } = useServices();
  // On a cold start, the redirect from `/` to the first tab would replace the opened screen.
  const hasLeftRootRoute = usePathname() !== '/';

  useEffect(() => {
    if (!hasLeftRootRoute) return undefined;
    const subscription = pushGateway.addTapListener(openNotificationUrl);
    return () => subscription.remove();
  }, [pushGateway, hasLeftRootRoute]);

  return null;
}
