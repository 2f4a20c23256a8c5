import { api, publicApi, userApi } from '#platform/http/api.ts';
import { transact } from '#platform/services.ts';
import { vapidKeys } from './push-services.ts';

export const app = {
  config: publicApi.app.config.handler(({ context: { services } }) => ({
    publicUrl: services.settings.publicUrl ?? null,
    sentryDsn: services.settings.sentryDsn ?? null,
    webPushKey: vapidKeys(services).publicKey,
  })),
};

export const notifications = {
  register: api.notifications.register.handler(
    ({ input: { target, ...choices }, context: { services, actor } }) =>
      transact(services, async ({ db }) => {
        const sessionId = actor.sessionId ?? '';
        const address = target.service === 'expo' ? target.token : target.endpoint;
        // A device that someone else signed in on before stops getting their news.
        await db
          .deleteFrom('pushTargets')
          .where((row) => row.or([row('address', '=', address), row('sessionId', '=', sessionId)]))
          .execute();
        await db
          .insertInto('pushTargets')
          .values({ ...choices, sessionId, address, target: JSON.stringify(target) })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
        return {};
      }),
  ),
  unregister: userApi.notifications.unregister.handler(async ({ context: { services, caller } }) => {
    await services.db.deleteFrom('pushTargets').where('sessionId', '=', caller.sessionId).execute();
    return {};
  }),
};
