import type { Feature } from '#platform/feature.ts';

export function auditFeature(): Feature {
  return {};
}

export { describeChanges } from './describe-changes.ts';
export { recordChange } from './store.ts';
