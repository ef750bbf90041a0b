import { router } from 'expo-router';

/** Goes back, or to the Feed when the screen was opened directly from a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
