import type { Feature } from '#platform/feature.ts';
import { repeat } from '#platform/jobs/repeat.ts';
import { announceNews, readReceipt, receipts } from './announce.ts';
import { app, notifications } from './routes.ts';

const LOOK_EVERY_MS = 5000;

export function notificationsFeature(): Feature {
  return {
    routes: { app, notifications },
    async start(services) {
      await services.jobs.work(receipts, (ticket) => readReceipt(services, ticket));
      return repeat(LOOK_EVERY_MS, () => announceNews(services), services.log).stop;
    },
  };
}
