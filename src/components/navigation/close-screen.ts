import { router } from 'expo-router';

/** Goes back, or to Home when a deep link opened the screen with nothing under it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** From a screen outside the tabs: closes every such screen and shows Home. */
export function returnToHome(): void {
  router.dismissTo('/');
}
