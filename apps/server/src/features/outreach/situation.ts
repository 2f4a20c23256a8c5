import type { DraftEmail, DraftKind } from '@approval/domain';
import { findOpenSubagent, getAgent, type StoredSubagent } from '#features/agents';
import { emailOf, getDraft } from '#features/drafts';
import type { Assignment, Brief, Prospect } from '#features/writers';
import type { Services } from '#platform/services.ts';
import { owesFollowUp } from './follow-ups.ts';
import { type Exchange, readExchanges, readProspect, readSender } from './situation-store.ts';

const MAX_SUBJECT = 200;

/** All that a draft is written from. It is read again when the writer is done, and must not have changed. */
export type Situation = {
  prospect: Prospect;
  assignment: Assignment;
  reachesRealPeople: boolean;
  /** Follow-ups and answers keep their thread's subject, whatever the writer suggests. */
  threadSubject: string | null;
  rejected: DraftEmail | null;
  step: Pick<StoredSubagent, 'nextStep' | 'dueAt' | 'rewriteOf'>;
  messageIds: string[];
};

export function briefOf({ instructions, offer, tone, allowedLinks, rules }: Brief): Brief {
  return { instructions, offer, tone, allowedLinks, rules };
}

/** Null when the subagent has no step, or one that no longer makes sense. */
export async function readSituation(
  services: Services,
  { id, workspaceId, agentId, contactId }: StoredSubagent,
): Promise<Situation | null> {
  const { db } = services;
  const subagent = await findOpenSubagent(db, workspaceId, contactId);
  const prospect = await readProspect(db, workspaceId, contactId);
  if (subagent?.id !== id || !prospect?.email) return null;

  const agent = await getAgent(db, workspaceId, agentId);
  const exchanges = await readExchanges(db, id);
  const kind = await kindToWrite(services, subagent, exchanges);
  if (!kind) return null;

  const latest = exchanges.at(-1);
  const { signedBy, reachesRealPeople } = await readSender(
    db,
    workspaceId,
    latest?.mailboxId ?? agent.mailboxId,
  );
  const { nextStep, dueAt, rewriteOf } = subagent;
  const rejected = rewriteOf ? await getDraft(services, workspaceId, rewriteOf) : null;
  return {
    prospect,
    assignment: {
      kind,
      brief: briefOf(agent),
      signedBy,
      thread: exchanges.map(({ from, text }) => ({ from, text })),
      rewrite: rejected && {
        subject: rejected.subject,
        body: rejected.body,
        note: rejected.rejectReason ?? '',
      },
    },
    reachesRealPeople,
    threadSubject: kind !== 'first' && latest ? replySubject(latest.subject) : null,
    rejected: rejected && emailOf(rejected),
    step: { nextStep, dueAt, rewriteOf },
    messageIds: exchanges.map((exchange) => exchange.id),
  };
}

async function kindToWrite(
  { db }: Services,
  subagent: StoredSubagent,
  exchanges: Exchange[],
): Promise<DraftKind | null> {
  const { id, stage, nextStep, rewriteOf } = subagent;
  if (nextStep && stage === 'replied') return 'answer';
  if (rewriteOf) return nextStep;
  if (nextStep === 'follow_up') return (await owesFollowUp(db, id)) ? nextStep : null;
  return nextStep === 'first' || exchanges.at(-1)?.from === 'them' ? nextStep : null;
}

function replySubject(subject: string): string {
  const line = subject.replace(/\s+/g, ' ').trim();
  return (/^re:/i.test(line) ? line : `Re: ${line}`).slice(0, MAX_SUBJECT).toWellFormed().trim();
}
