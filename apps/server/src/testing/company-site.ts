import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { onTestFinished } from 'vitest';

type Answer = string | ((response: ServerResponse) => void);

/** Serves pages on loopback until the test ends. A string is an HTML page; other paths are 404. */
export async function serveSite(pages: Record<string, Answer>, host = '127.0.0.1') {
  const visited: string[] = [];
  const server = createServer((request, response) => {
    visited.push(request.url);
    const page = pages[request.url];
    if (typeof page === 'function') page(response);
    else response.writeHead(page ? 200 : 404, { 'content-type': 'text/html' }).end(page);
  });
  await once(server.listen(0, host), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { home: new URL(`http://${host}:${server.address().port}/`), visited };
}
