import { type Href, router } from 'expo-router';

/** Goes back, or to the home tab when a deep link opened the screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Returns to the open tabs. From a pushed screen, `router.navigate` would push a second set. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
