import type { Feature } from '#platform/feature.ts';

export function workspacesFeature(): Feature {
  return {};
}
