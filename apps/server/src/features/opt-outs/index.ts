import type { Feature } from '#platform/feature.ts';

export function optOutsFeature(): Feature {
  return {};
}
