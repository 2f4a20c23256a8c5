import type { Feature } from '#platform/feature.ts';

export function integrationsFeature(): Feature {
  return {};
}
