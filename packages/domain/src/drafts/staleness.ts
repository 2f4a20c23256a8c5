import type { DraftEmail } from './draft.ts';

export const APPROVAL_LIFETIME_DAYS = 7;

/** The parts of an email that come from the contact, the mailbox and the workspace, not from its writer. */
export type Envelope = Omit<DraftEmail, 'subject' | 'body'>;

export type BlockReason = 'opt_out' | 'complaint' | 'dead_address' | 'manual' | 'erased';
export type News = 'reply' | 'own_message';

/** What is true now, for comparison with a draft as it was stored. */
export type CurrentFacts = {
  contactName: string;
  contactDeleted: boolean;
  subagentClosed: boolean;
  blocked: BlockReason | null;
  /** Null when the contact no longer has an address. */
  envelope: Envelope | null;
  unseenNews: News | null;
  restsOnRecalledNote: boolean;
};

export type Staleness = { move: 'stop' | 'return'; reason: string };

export const blockedBecause: Record<BlockReason, string> = {
  opt_out: 'They opted out',
  complaint: 'They reported an email as spam',
  dead_address: 'Their address does not exist',
  manual: 'They are on the do-not-contact list',
  erased: 'They asked to be erased',
};

/** Why a draft may not go as it stands, or null. Approval, retry and the send claim all ask this. */
export function findStaleness(
  draft: Envelope & { decidedAt: string | null },
  facts: CurrentFacts,
  now: Date,
): Staleness | null {
  const stop = (reason: string): Staleness => ({ move: 'stop', reason });
  if (facts.contactDeleted) return stop('The contact was deleted');
  if (facts.blocked) return stop(blockedBecause[facts.blocked]);
  if (!facts.envelope) return stop('The contact no longer has an email address');
  if (facts.subagentClosed) return stop("The agent's work on this contact was stopped");

  const { envelope, contactName } = facts;
  const age = draft.decidedAt === null ? 0 : now.getTime() - Date.parse(draft.decidedAt);
  const reasons = [
    facts.unseenNews === 'reply' && `${contactName} replied after this was written`,
    facts.unseenNews === 'own_message' && `Your team emailed ${contactName} after this was written`,
    envelope.toEmail !== draft.toEmail && `The recipient's address changed to ${envelope.toEmail}`,
    facts.restsOnRecalledNote && 'A research note it rested on was marked as wrong',
    (envelope.fromName !== draft.fromName || envelope.fromEmail !== draft.fromEmail) && 'The sender changed',
    envelope.signature !== draft.signature && 'The signature changed',
    envelope.footer !== draft.footer && 'The footer changed',
    age > APPROVAL_LIFETIME_DAYS * 86_400_000 &&
      `The approval is more than ${APPROVAL_LIFETIME_DAYS} days old`,
  ].filter((reason) => reason !== false);
  return reasons.length > 0 ? { move: 'return', reason: reasons.join('. ') } : null;
}

/** Plain text. `unsubscribeUrl` is null unless the server has a public HTTPS address. */
export function writeFooter(postalAddress: string, unsubscribeUrl: string | null): string {
  const optOut = unsubscribeUrl
    ? `To hear no more from us: ${unsubscribeUrl}`
    : 'To hear no more from us, reply "unsubscribe".';
  return postalAddress ? `${postalAddress}\n${optOut}` : optOut;
}
