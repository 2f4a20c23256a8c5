import { oauthProviders } from '#features/transports';
import type { Feature } from '#platform/feature.ts';
import { type Providers, serveCallback } from './connect.ts';
import { mailboxRoutes } from './routes.ts';

export { createMailbox } from './configure.ts';
export { getMailbox, holdMailbox, reportSync } from './store.ts';

export function mailboxesFeature(providers: Providers = oauthProviders): Feature {
  return {
    routes: { mailboxes: mailboxRoutes(providers) },
    http: (app, services) => serveCallback(app, services, providers),
  };
}
