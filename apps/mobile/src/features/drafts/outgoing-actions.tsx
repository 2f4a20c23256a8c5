import { useIsOnline, useWorkspace } from '@approval/client/react';
import type { DraftSummary } from '@approval/domain';
import type { ReactNode } from 'react';
import { attempt, Button, confirm } from '@/ui';

/** What can still be done about an approved draft. None of it waits for a connection. */
export function OutgoingActions({ draft, inFull }: { draft: DraftSummary; inFull?: boolean }): ReactNode {
  const { call } = useWorkspace();
  const { id, version, status, deliveryUnknown, contactName } = draft;
  const common = {
    look: inFull ? 'soft' : 'link',
    grow: inFull ? 1 : undefined,
    disabled: !useIsOnline(),
  } as const;

  async function retry(): Promise<void> {
    const warning = {
      title: 'This email may already have been delivered',
      detail: `Look in the Sent folder first. Sending again could give ${contactName} the same email twice.`,
      action: 'Send again',
    };
    if (deliveryUnknown && !(await confirm(warning))) return;
    await attempt(() => call('drafts.retry', { id, version, acceptDuplicateRisk: deliveryUnknown }));
  }

  const canReturn = status === 'queued' || (inFull && status === 'failed' && !deliveryUnknown);
  return (
    <>
      {inFull && status === 'failed' && (
        <Button
          {...common}
          tone="danger"
          label="Discard"
          onPress={() => attempt(() => call('drafts.discard', { id, version }))}
        />
      )}
      {canReturn && (
        <Button
          {...common}
          label={inFull ? 'Return to pending' : 'Return'}
          onPress={() => attempt(() => call('drafts.returnToPending', { id, version }))}
        />
      )}
      {status === 'failed' && <Button {...common} label="Retry" onPress={retry} />}
    </>
  );
}
