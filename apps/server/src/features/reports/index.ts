import type { Feature } from '#platform/feature.ts';
import { api } from '#platform/http/api.ts';
import { readResults } from './store.ts';

export function reportsFeature(): Feature {
  const results = api.reports.results.handler(({ input, context: { services } }) =>
    readResults(services, input),
  );
  return { routes: { reports: { results } } };
}
