import * as http from 'node:http';
import * as https from 'node:https';
import { useAgent } from 'request-filtering-agent';
import { isReservedDomain } from './reserved-domains.ts';

export const USER_AGENT = 'SalesAgentApproval';
const MAX_BYTES = 1024 * 1024;
const MAX_REDIRECTS = 4;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Which addresses may be reached. By default, public ones only. */
export type Network = Parameters<typeof useAgent>[1];

export type Download = {
  url: URL;
  status: number;
  contentType: string;
  /** The first megabyte. */
  bytes: Buffer;
};

type Options = {
  network: Network;
  signal: AbortSignal;
  /** Asked before every hop, since a redirect may lead to a page or a site with other rules. */
  mayVisit?: (url: URL) => Promise<boolean>;
};

export async function download(start: URL, options: Options): Promise<Download> {
  let url = start;
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!isWebAddress(url)) throw new Error(`${url.href} is not a public web page.`);
    if (options.mayVisit && !(await options.mayVisit(url)))
      throw new Error(`robots.txt forbids ${url.href}.`);

    const response = await request(url, options);
    const { statusCode: status = 0, headers } = response;
    if (!headers.location || !REDIRECT_STATUSES.includes(status)) {
      return { url, status, contentType: headers['content-type'] ?? '', bytes: await readStart(response) };
    }
    response.destroy();
    url = new URL(headers.location, url);
  }
  throw new Error(`${start.href} redirects too often.`);
}

function isWebAddress(url: URL): boolean {
  return ['http:', 'https:'].includes(url.protocol) && !url.username && !isReservedDomain(url.hostname);
}

function request(url: URL, { network, signal }: Options): Promise<http.IncomingMessage> {
  const { get } = url.protocol === 'https:' ? https : http;
  const headers = { 'user-agent': USER_AGENT, accept: 'text/html, text/plain' };
  return new Promise((resolve, reject) => {
    get(url, { agent: useAgent(url.href, network), signal, headers }, resolve).on('error', reject);
  });
}

async function readStart(response: http.IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of response) {
    chunks.push(chunk);
    size += chunk.length;
    if (size >= MAX_BYTES) break;
  }
  return Buffer.concat(chunks, Math.min(size, MAX_BYTES));
}
