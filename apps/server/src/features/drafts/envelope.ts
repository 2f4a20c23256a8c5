import { type Envelope, writeFooter } from '@approval/domain';
import type { Services } from '#platform/services.ts';

export type EnvelopeSources = {
  contactEmail: string | null;
  mailboxAddress: string;
  mailboxName: string;
  mailboxSignature: string;
  postalAddress: string;
};

/** Null unless the server has a public HTTPS address, which one-click unsubscribe requires. */
export function unsubscribeUrl(
  { settings: { publicUrl }, secrets }: Services,
  draftId: string,
): string | null {
  if (!publicUrl?.startsWith('https://')) return null;
  return new URL(`/unsubscribe/${draftId}/${secrets.sign('unsubscribe', draftId)}`, publicUrl).href;
}

export function currentEnvelope(
  services: Services,
  draftId: string,
  sources: EnvelopeSources,
): Envelope | null {
  if (sources.contactEmail === null) return null;
  return {
    fromName: sources.mailboxName,
    fromEmail: sources.mailboxAddress,
    toEmail: sources.contactEmail,
    signature: sources.mailboxSignature,
    footer: writeFooter(sources.postalAddress, unsubscribeUrl(services, draftId)),
  };
}
