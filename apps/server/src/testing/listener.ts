import { once } from 'node:events';
import { LIVE_PATH } from '@approval/domain';
import { WebSocket } from 'ws';

/** A live connection that keeps every frame. Resolves once it is caught up, or closed. */
export async function listen(url: string, accessToken: string, workspaceId: string, cursor?: number) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const frames = [];
  const closed = once(socket, 'close').then(([code]) => code);
  const ready = Promise.withResolvers();
  socket.on('message', (data) => {
    frames.push(JSON.parse(String(data)));
    if (frames.at(-1).type === 'ready') ready.resolve(null);
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', accessToken, workspaceId, cursor }));
  await Promise.race([ready.promise, closed]);
  return { socket, frames, closed, changes: () => frames.flatMap(({ changes = [] }) => changes) };
}
