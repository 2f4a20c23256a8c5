/** A server whose clock runs `MINUTE_MS` to the minute from `EPOCH`, with the send job on that clock. */
import { runSendJob } from '#features/sending';
import { readSettings } from '#platform/settings.ts';
import { createServer } from '../server.ts';

const [epoch, minuteMs] = [Number(process.env.EPOCH), Number(process.env.MINUTE_MS)];
const clock = () => new Date(epoch + ((Date.now() - epoch) * 60_000) / minuteMs);
const server = await createServer({ settings: readSettings(process.env), clock });
console.log(`Phone app: ${await server.listen()}`);

for (;;) {
  await runSendJob(server.services).catch(() => {});
  await new Promise((resume) => setTimeout(resume, minuteMs / 4));
}
