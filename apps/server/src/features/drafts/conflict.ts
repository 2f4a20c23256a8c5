import { ALREADY_HANDLED, describeDecision } from '@approval/domain';
import { type Refusal, refusal } from '#platform/http/errors.ts';
import type { StoredDraft } from './store.ts';

/** Why a draft is no longer the version that the caller saw. */
export function conflictOver(draft: StoredDraft, viewerId: string): Refusal {
  const detail = describeDecision(draft, viewerId);
  if (detail) return refusal('ALREADY_HANDLED', ALREADY_HANDLED, { detail });
  return refusal(
    'DRAFT_CHANGED',
    draft.rejectReason ?? draft.notice ?? 'This draft has changed since you read it',
  );
}
