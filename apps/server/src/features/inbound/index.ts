import type { Feature } from '#platform/feature.ts';
import { serveInbound } from './endpoint.ts';
import { inbound } from './routes.ts';

export { readPlainMail } from './reading/read-mail.ts';
export { receiveArrived, receiveMail } from './receive.ts';

export function inboundFeature(): Feature {
  return { routes: { inbound }, http: serveInbound };
}
