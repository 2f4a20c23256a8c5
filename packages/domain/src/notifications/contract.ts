import * as z from 'zod';
import { call, Empty, InWorkspace, member, signedIn } from '../api/index.ts';

export const PushTarget = z.discriminatedUnion('service', [
  z.object({ service: z.literal('expo'), token: z.string().max(300) }),
  z.object({
    service: z.literal('web'),
    endpoint: z.url({ protocol: /^https$/ }).max(2000),
    keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
]);
export type PushTarget = z.infer<typeof PushTarget>;

/** All that a push carries: no email text, name or address. Expo gets the last two fields as `data`. */
export type PushMessage = {
  title: string;
  body: string;
  /** A newer push with the same topic replaces the older one. */
  topic: 'drafts' | 'replies';
  workspaceId: string;
  /** The screen that a tap opens: `/`, `/mail` or `/threads/<id>`. */
  path: string;
};

export const notificationsContract = {
  register: call(member(), "Push this workspace's new drafts and replies to this signed-in device")
    .input(InWorkspace.extend({ target: PushTarget, drafts: z.boolean(), replies: z.boolean() }))
    .output(Empty),
  unregister: call(signedIn, 'Stop pushing to this device').input(Empty).output(Empty),
};
