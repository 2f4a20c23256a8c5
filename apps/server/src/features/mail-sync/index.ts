import type { Feature } from '#platform/feature.ts';

export function mailSyncFeature(): Feature {
  return {};
}
