import type { DraftStatus } from './draft.ts';

type Transition = { from: readonly DraftStatus[]; to: DraftStatus };

/** The only ways in which a draft's status changes. `queued` is reached only from a person's approval. */
export const transitions = {
  approve: { from: ['pending'], to: 'queued' },
  reject: { from: ['pending'], to: 'rejected' },
  /** A person, or a new fact, asks for another look. */
  return: { from: ['pending', 'queued', 'failed'], to: 'pending' },
  /** The email must never go: an opt-out, a dead address, a deleted contact. */
  stop: { from: ['pending', 'queued', 'failed'], to: 'rejected' },
  claim: { from: ['queued'], to: 'sending' },
  /** The provider certainly did not take the email, and may later. */
  release: { from: ['sending'], to: 'queued' },
  fail: { from: ['sending'], to: 'failed' },
  retry: { from: ['failed'], to: 'queued' },
  deliver: { from: ['sending'], to: 'sent' },
  /** Proof turned up that an email of unknown delivery did go, whatever a person has done with it since. */
  confirm: { from: ['failed', 'queued', 'pending', 'rejected'], to: 'sent' },
} as const satisfies Record<string, Transition>;
export type DraftMove = keyof typeof transitions;

export function canMove(status: DraftStatus, move: DraftMove): boolean {
  const { from }: Transition = transitions[move];
  return from.includes(status);
}
