import type { Feature } from '#platform/feature.ts';

export function tasksFeature(): Feature {
  return {};
}
