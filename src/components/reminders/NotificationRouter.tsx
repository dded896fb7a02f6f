import { router, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { openTab } from '@/lib/navigation';

function openNotificationUrl(url: string): void {
  if (url === '/chat') openTab(url);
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
