import type { Feature } from '#platform/feature.ts';
import { invites } from './invites.ts';
import { workspaces } from './routes.ts';

export { addMember, createWorkspace } from './store.ts';

export function workspacesFeature(): Feature {
  return { routes: { workspaces, invites } };
}
