import { router } from 'expo-router';

/** A screen that a link or notification opened has no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
