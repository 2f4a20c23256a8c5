import type { NewResearchNote } from '@approval/domain';
import { isReservedDomain } from '#features/research';
import type { Prospect } from './draft-writer.ts';
import { SAMPLE_COMPANIES } from './sample-companies.ts';

/** The research that needs no network: bundled stories about a sample company, then the CRM record. */
export function knownFindings(contact: Prospect): NewResearchNote[] {
  return [...sampleFindings(contact), recordFinding(contact)];
}

function sampleFindings({ email, company }: Prospect): NewResearchNote[] {
  // A real person filed under a sample company must not be told invented news.
  if (!isReservedDomain(email.slice(email.lastIndexOf('@') + 1))) return [];
  const sample = SAMPLE_COMPANIES.find(({ domain }) => domain === company?.domain);
  return (sample?.stories ?? []).map(({ title, excerpt, label, path }) => ({
    sourceTitle: title,
    excerpt,
    sourceLabel: label,
    url: `https://${company?.domain}${path}`,
  }));
}

function recordFinding({ name, title, company }: Prospect): NewResearchNote {
  const excerpt = [name, title, company?.name].filter(Boolean).join(', ');
  return { sourceTitle: 'Contact record', excerpt, sourceLabel: 'CRM', url: null };
}
