import { router } from 'expo-router';

/** Goes back, or to the home tab when a deep link opened the screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
