import { router, type Href } from 'expo-router';

/** A screen opened by a link has no history, and goes to `fallback` instead. */
export function navigateBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
