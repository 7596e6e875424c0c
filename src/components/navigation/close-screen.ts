import { router } from 'expo-router';

/** Goes back, or to Home when a deep link opened the screen with nothing under it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every screen above the tabs and shows Home. */
export function returnToHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
