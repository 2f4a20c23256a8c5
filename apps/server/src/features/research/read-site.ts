import type { NewResearchNote } from '@approval/domain';
import type { Network } from './download.ts';
import type { Page } from './parse-page.ts';

const SITE_TIME_LIMIT_MS = 15_000;

const SECTIONS = [
  { label: 'About page', names: ['about', 'about-us', 'who-we-are', 'our-story', 'company'] },
  { label: 'Company news', names: ['news', 'newsroom', 'press', 'press-releases', 'blog'] },
];

/** Reads a company's home, about and news pages. What cannot be read is left out, so it never fails. */
export type SiteReader = (home: URL, signal: AbortSignal) => Promise<NewResearchNote[]>;

export function createSiteReader(network?: Network): SiteReader {
  return async (home, stop) => {
    const [{ download }, { parsePage }, { createRobotsCheck }] = await Promise.all([
      import('./download.ts'),
      import('./parse-page.ts'),
      import('./robots.ts'),
    ]);
    const signal = AbortSignal.any([stop, AbortSignal.timeout(SITE_TIME_LIMIT_MS)]);
    const mayVisit = createRobotsCheck(network, signal);
    const read = (url: URL): Promise<Page | null> =>
      download(url, { network, signal, mayVisit })
        .then((file) => (file.status === 200 ? parsePage(file) : null))
        .catch(() => null);

    const homePage = await read(home);
    if (!homePage) return [];

    const findings = [toFinding(homePage, 'Home page')];
    for (const { label, names } of SECTIONS) {
      const link = findSection(homePage.links, names);
      const page = link && (await read(link));
      if (page && !findings.some(({ excerpt }) => excerpt === page.excerpt))
        findings.push(toFinding(page, label));
    }
    return findings.filter(({ excerpt }) => excerpt !== '');
  };
}

function findSection(links: URL[], names: string[]): URL | undefined {
  return names.map((name) => links.find((link) => pageName(link) === name)).find(Boolean);
}

function pageName(link: URL): string | undefined {
  return link.pathname.toLowerCase().split('/').findLast(Boolean)?.split('.')[0];
}

function toFinding(page: Page, sourceLabel: string): NewResearchNote {
  return { sourceTitle: page.title, excerpt: page.excerpt, sourceLabel, url: page.url.href };
}
