import { useCall, useIsOnline, useWholeList, useWorkspace } from '@approval/client/react';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { attempt, Button, Detail, Missing, Screen } from '@/ui';
import { MessageCard } from './message-card';

export function ThreadScreen({ id }: { id: string }): ReactNode {
  const { call } = useWorkspace();
  const thread = useCall('mail.getThread', { id }).data;
  const messages = useWholeList('mail.listMessages', { threadId: id });
  const isBeingRead = [useIsOnline(), useIsFocused(), thread?.unread, messages.data].every(Boolean);
  useEffect(() => {
    if (isBeingRead) void attempt(() => call('mail.markRead', { id }));
  }, [isBeingRead, call, id]);

  return (
    <Screen
      back="Back"
      eyebrow={thread?.correspondent ?? ''}
      title={thread?.subject || 'Thread'}
      corner={
        thread?.contactId && (
          <Button
            look="link"
            label="Contact"
            onPress={() => router.push(`/records/contact/${thread.contactId}`)}
          />
        )
      }
    >
      {messages.data?.map((message) => <MessageCard key={message.id} message={message} />) ?? (
        <Missing result={messages} />
      )}
      {thread?.waitingOn === 'us' && (
        <Detail>
          Waiting for our answer. Answers are drafted by the agent and approved like any other email.
        </Detail>
      )}
    </Screen>
  );
}
