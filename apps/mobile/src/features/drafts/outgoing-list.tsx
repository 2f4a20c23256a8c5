import { useCall, useList, useWorkspace } from '@approval/client/react';
import { describeDecision, type OutgoingDraft } from '@approval/domain';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, Detail, formatWhen, Inline, List, Person, Pill, Row, Text } from '@/ui';
import { OutgoingActions } from './outgoing-actions';

function Status({
  draft: { status, deliveryUnknown, sentAt, holdReason, expectedAt },
}: {
  draft: OutgoingDraft;
}): ReactNode {
  if (status === 'failed') return <Pill tone="danger" label={deliveryUnknown ? 'May have gone' : 'Failed'} />;
  if (sentAt) return <Pill tone="success" label={`Sent ${formatWhen(sentAt)}`} />;
  if (holdReason) return <Pill tone="warning" label="Held" />;
  if (status === 'sending') return <Pill tone="accent" label="Sending" />;
  return <Pill tone="accent" label={expectedAt ? formatWhen(expectedAt) : 'Queued'} />;
}

export function OutgoingList(): ReactNode {
  const { workspaceId, userId } = useWorkspace();
  const rate = useCall('workspaces.get', { workspaceId }).data?.sendRatePerHour;
  // Send times and holds move with the clock, which no live change announces.
  const outgoing = useList(
    'sending.listOutgoing',
    { workspaceId },
    { subscribed: useIsFocused(), refetchInterval: 30_000 },
  );
  const queued = `Queued · ${rate ?? '…'} an hour from each mailbox`;
  const sections: Record<string, string> = {
    failed: 'Needs attention',
    sending: queued,
    queued,
    sent: 'Sent in the last day',
  };

  return (
    <List
      result={outgoing}
      sectionOf={({ status }) => sections[status] ?? ''}
      empty={{
        icon: 'mail',
        title: 'Nothing is on its way',
        detail: 'Approved emails wait here, and go out a few at a time.',
      }}
      renderRow={(draft) => (
        <Row
          lead={<Avatar name={draft.contactName} />}
          after={draft.status !== 'sent' && <OutgoingActions draft={draft} />}
          onPress={() => router.push(`/drafts/${draft.id}`)}
        >
          <Inline wrap gap={6}>
            <Person name={draft.contactName} />
            <Status draft={draft} />
          </Inline>
          <Text numberOfLines={1}>{draft.subject}</Text>
          <Detail>
            {draft.holdReason ?? draft.failReason ?? describeDecision(draft, userId)}
            {draft.sentAt && draft.isLocal ? ' · not delivered (local mailbox)' : ''}
          </Detail>
        </Row>
      )}
    />
  );
}
