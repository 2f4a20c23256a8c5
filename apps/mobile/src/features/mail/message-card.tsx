import { useIsOnline, useWorkspace } from '@approval/client/react';
import { InboundKind, type Message } from '@approval/domain';
import { type ReactNode, useState } from 'react';
import { attempt, Button, Card, Detail, formatWhen, Icon, Inline, Pill, Sheet, Text } from '@/ui';

const kindNames: Record<InboundKind, string> = {
  reply: 'Reply',
  auto_reply: 'Automatic reply',
  bounce: 'Bounce',
  delay: 'Delivery delay',
  complaint: 'Complaint',
};

function CorrectionSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const { call } = useWorkspace();
  const correct = (kind: InboundKind, optOut: boolean) => (): void => {
    onClose();
    void attempt(() => call('inbound.reclassify', { id, kind, optOut }));
  };
  return (
    <Sheet title="What is this message?" onClose={onClose}>
      {InboundKind.options.map((kind) => (
        <Button key={kind} label={kindNames[kind]} onPress={correct(kind, false)} />
      ))}
      <Button tone="danger" label="A request to stop emailing" onPress={correct('reply', true)} />
    </Sheet>
  );
}

export function MessageCard({ message }: { message: Message }): ReactNode {
  const { kind, optOut, quotedText } = message;
  const [showsQuoted, setShowsQuoted] = useState(false);
  const [isCorrecting, setCorrecting] = useState(false);
  const isOnline = useIsOnline();
  return (
    <Card gap={6}>
      <Text weight="600">{message.from}</Text>
      <Inline wrap gap={6}>
        <Detail>{formatWhen(message.receivedAt)}</Detail>
        {kind ? (
          <Pill tone={kind === 'reply' ? 'accent' : 'warning'} label={kindNames[kind]} />
        ) : (
          <Pill tone="success" label="Sent" />
        )}
        {optOut && <Pill tone="danger" label="Opted out" />}
        {message.notDelivered && <Pill label="Not delivered: local mailbox" />}
      </Inline>
      <Text selectable size="body">
        {message.bodyText}
      </Text>
      {[...new Set(message.attachments)].map((name) => (
        <Inline key={name} gap={6}>
          <Icon name="paperclip" size={14} />
          <Detail>{name}</Detail>
        </Inline>
      ))}
      {showsQuoted && (
        <Text selectable color="muted">
          {quotedText}
        </Text>
      )}
      {(kind || quotedText !== '') && (
        <Inline spread wrap style={{ rowGap: 0, marginBottom: -10 }}>
          {quotedText !== '' && (
            <Button
              look="link"
              label={showsQuoted ? 'Hide quoted text' : 'Show quoted text'}
              onPress={() => setShowsQuoted(!showsQuoted)}
            />
          )}
          {kind && (
            <Button
              look="link"
              tone="muted"
              label="Wrong label?"
              disabled={!isOnline}
              onPress={() => setCorrecting(true)}
            />
          )}
        </Inline>
      )}
      {isCorrecting && <CorrectionSheet id={message.id} onClose={() => setCorrecting(false)} />}
    </Card>
  );
}
