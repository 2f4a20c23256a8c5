import { createSiteReader } from '#features/research';
import { localWriter } from '#features/writers';
import type { Feature } from '#platform/feature.ts';
import { createWriters, type WriterParts } from './choose-writer.ts';
import { subagents, writerRoutes } from './routes.ts';
import { startWorker } from './worker.ts';

export { planFollowUp, postponeFollowUp } from './follow-ups.ts';
export { takeStep } from './take-step.ts';

export function outreachFeature(parts: Partial<WriterParts> = {}): Feature {
  const writers = createWriters({ localWriter, readSite: createSiteReader(), ...parts });
  return {
    routes: { subagents, writer: writerRoutes(writers) },
    start: (services) => startWorker(services, writers),
  };
}
