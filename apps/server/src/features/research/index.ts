export { createSiteReader, type SiteReader } from './read-site.ts';
export { isReservedDomain } from './reserved-domains.ts';
export { createSiteMemory } from './site-memory.ts';
