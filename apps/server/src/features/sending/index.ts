import type { Feature } from '#platform/feature.ts';

export function sendingFeature(): Feature {
  return {};
}
