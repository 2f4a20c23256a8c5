import type { Feature } from '#platform/feature.ts';

export function outreachFeature(): Feature {
  return {};
}
