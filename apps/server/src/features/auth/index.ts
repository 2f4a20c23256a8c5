import type { Feature } from '#platform/feature.ts';

export function authFeature(): Feature {
  return {};
}
