import type { Feature } from '#platform/feature.ts';

export function reportsFeature(): Feature {
  return {};
}
