import type { Feature } from '#platform/feature.ts';

export function notificationsFeature(): Feature {
  return {};
}
