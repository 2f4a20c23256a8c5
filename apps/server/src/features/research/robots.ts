import robotsParser from 'robots-parser';
import { download, type Network, USER_AGENT } from './download.ts';

type Rule = (url: URL) => boolean;

/** Answers whether a page may be read, fetching each origin's robots.txt once. */
export function createRobotsCheck(network: Network, signal: AbortSignal): (url: URL) => Promise<boolean> {
  const rules = new Map<string, Promise<Rule>>();
  return async (url) => {
    const rule = rules.get(url.origin) ?? fetchRule(new URL('/robots.txt', url), network, signal);
    rules.set(url.origin, rule);
    return (await rule)(url);
  };
}

/** RFC 9309: a missing file allows everything, and a failing server forbids everything. */
async function fetchRule(address: URL, network: Network, signal: AbortSignal): Promise<Rule> {
  const { status, bytes } = await download(address, { network, signal });
  if (status >= 500 || status === 429) return () => false;
  if (status >= 400) return () => true;
  const robots = robotsParser(address.href, bytes.toString());
  return (url) => robots.isAllowed(url.href, USER_AGENT) === true;
}
