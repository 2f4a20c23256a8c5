import type { Feature } from '#platform/feature.ts';

export function crmFeature(): Feature {
  return {};
}
