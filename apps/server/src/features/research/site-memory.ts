import type { NewResearchNote } from '@approval/domain';
import { LRUCache } from 'lru-cache';
import type { SiteReader } from './read-site.ts';

const SITES_KEPT = 1000;
const FRESH_MS = 24 * 3_600_000;
const UNREADABLE_FRESH_MS = 10 * 60_000;

/** Shares one reading of a site among a company's contacts, but not among workspaces: its date would tell on them. */
export function createSiteMemory(
  readSite: SiteReader,
): (workspaceId: string, clock: () => Date) => SiteReader {
  const readings = new LRUCache<string, { findings: NewResearchNote[]; freshUntil: number }>({
    max: SITES_KEPT,
  });

  return (workspaceId, clock) => async (home, signal) => {
    const key = `${workspaceId} ${home.href}`;
    const now = clock();
    const known = readings.get(key);
    if (known && known.freshUntil > now.getTime()) return known.findings;

    const findings = (await readSite(home, signal)).map((finding) => ({
      ...finding,
      gatheredAt: now.toISOString(),
    }));
    readings.set(key, {
      findings,
      freshUntil: now.getTime() + (findings.length > 0 ? FRESH_MS : UNREADABLE_FRESH_MS),
    });
    return findings;
  };
}
