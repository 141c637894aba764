import { router } from 'expo-router';

/** A route opened by a deep link has no history, so it goes back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}
