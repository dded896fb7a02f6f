import { type Href, router } from 'expo-router';

/** Goes back, or to the home tab when a deep link opened the screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes the screens above `href`, where `router.navigate` would push a second copy of it. */
export function returnToScreen(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
