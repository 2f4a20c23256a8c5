import type { Thread } from '@approval/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Age, Avatar, Inline, Pill, Row, Text } from '@/ui';

export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const weight = thread.unread ? '700' : undefined;
  return (
    <Row lead={<Avatar name={thread.correspondent} />} onPress={() => router.push(`/threads/${thread.id}`)}>
      <Inline spread wrap gap={2}>
        <Text weight={weight} numberOfLines={1}>
          {thread.correspondent}
        </Text>
        <Inline>
          {thread.unread && <Pill tone="accent" label="Unread" />}
          <Age since={thread.lastMessageAt} />
        </Inline>
      </Inline>
      <Text weight={weight} numberOfLines={1}>
        {thread.subject || '(no subject)'}
      </Text>
      <Text color="muted" numberOfLines={1}>
        {thread.snippet}
      </Text>
    </Row>
  );
});
