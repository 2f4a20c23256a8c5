import type { Feature } from '#platform/feature.ts';

export function inboundFeature(): Feature {
  return {};
}
