import type { Draft } from '@approval/domain';
import type { ReactNode } from 'react';
import { Pill } from '@/ui';
import { stopsOf } from './decide';

/** The one thing most worth knowing before a swipe. */
export function DraftPill({ draft }: { draft: Draft }): ReactNode {
  const stops = stopsOf(draft).length;
  if (stops > 0) return <Pill tone="danger" icon="triangleAlert" label={`${stops} to fix`} />;
  if (draft.notice) return <Pill tone="warning" icon="reply" label="Second look" />;
  if (draft.flags.length > 0)
    return <Pill tone="warning" icon="triangleAlert" label={`${draft.flags.length} to check`} />;
  if (draft.kind === 'answer') return <Pill tone="accent" icon="reply" label="Answer" />;
  return draft.kind === 'follow_up' && <Pill label={`Follow-up ${draft.followUpNumber}`} />;
}
