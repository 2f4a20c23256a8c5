import type { Feature } from '#platform/feature.ts';

export function mailFeature(): Feature {
  return {};
}
