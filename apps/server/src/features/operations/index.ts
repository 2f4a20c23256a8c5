import type { Feature } from '#platform/feature.ts';
import { defineQueue } from '#platform/jobs/jobs.ts';
import { createMetrics } from './metrics.ts';
import { serveSnapshots } from './snapshot.ts';
import { trim } from './trim.ts';

export { backUp } from './backup.ts';
export { restore } from './restore.ts';

const trimming = defineQueue('trim');

export function operationsFeature(): Feature {
  const metrics = createMetrics();
  return {
    onResponse: metrics.onResponse,
    http(app, services, routes) {
      serveSnapshots(app, services);
      return metrics.http(app, services, routes);
    },
    async start(services) {
      await services.jobs.work(trimming, () => trim(services));
      await services.jobs.schedule(trimming, '*/10 * * * *');
      return undefined;
    },
  };
}
