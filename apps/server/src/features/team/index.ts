import type { Feature } from '#platform/feature.ts';

export function teamFeature(): Feature {
  return {};
}
