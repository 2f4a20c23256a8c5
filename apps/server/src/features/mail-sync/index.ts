import type { Feature } from '#platform/feature.ts';
import { startReaders } from './readers.ts';

export function mailSyncFeature(): Feature {
  return { start: startReaders };
}
