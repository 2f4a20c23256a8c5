import type { Feature } from '#platform/feature.ts';
import { serveCsv } from './routes.ts';

export function importsFeature(): Feature {
  return { http: serveCsv };
}
