import * as z from 'zod';
import { anyone, call, Empty } from '../api/index.ts';

export const AppConfig = z.object({
  publicUrl: z.string().nullable(),
  sentryDsn: z.string().nullable(),
  /** The VAPID key that a browser subscribes to Web Push with. */
  webPushKey: z.string(),
});
export type AppConfig = z.infer<typeof AppConfig>;

export const appContract = {
  config: call(anyone, 'What the apps need to know about this server').input(Empty).output(AppConfig),
};
