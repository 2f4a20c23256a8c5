import type { Feature } from '#platform/feature.ts';
import { doNotContact } from './routes.ts';
import { serveUnsubscribe } from './unsubscribe-page.ts';

export function optOutsFeature(): Feature {
  return { routes: { doNotContact }, http: serveUnsubscribe };
}
