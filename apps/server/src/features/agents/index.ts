import type { Feature } from '#platform/feature.ts';
import { agents } from './routes.ts';

export { createAgent } from './configure.ts';
export { enroll } from './enroll.ts';
export { recallNotes, saveNotes } from './note-store.ts';
export { findObstacle, lockContacts, lockProspects, openSubagents } from './prospect-store.ts';
export { agentWork, wakeAgent } from './queue.ts';
export { getAgent, updateAgent } from './store.ts';
export {
  closeSubagents,
  findOpenSubagent,
  noNextStep,
  type StoredSubagent,
  scheduleStep,
  setStages,
  updateSubagent,
} from './subagent-store.ts';

export function agentsFeature(): Feature {
  return { routes: { agents } };
}
