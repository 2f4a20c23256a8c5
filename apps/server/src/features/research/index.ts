export { createSiteReader, type Finding, type SiteReader } from './read-site.ts';
export { isReservedDomain } from './reserved-domains.ts';
