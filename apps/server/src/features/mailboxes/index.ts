import type { Feature } from '#platform/feature.ts';

export function mailboxesFeature(): Feature {
  return {};
}
