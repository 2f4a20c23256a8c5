import type { Feature } from '#platform/feature.ts';
import { api } from '#platform/http/api.ts';
import { listAudit } from './log-store.ts';

export { describeChanges } from './describe-changes.ts';
export { recordChange } from './store.ts';

export function auditFeature(): Feature {
  const list = api.audit.list.handler(({ input, context: { services } }) => listAudit(services.db, input));
  return { routes: { audit: { list } } };
}
