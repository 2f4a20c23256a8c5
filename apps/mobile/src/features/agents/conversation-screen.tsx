import { useCall, useWholeList, useWorkspace } from '@approval/client/react';
import { type ConversationEntry, describeDecision, type ResearchNote } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { MarkdownView, NoteSheet, NoteView } from '@/features/drafts';
import { MessageCard } from '@/features/mail';
import { Button, Card, Detail, formatWhen, Inline, Missing, Pill, Screen, Stack, Text } from '@/ui';
import { StagePill } from './subagent-row';

function Entry({ entry, onNote }: { entry: ConversationEntry; onNote(note: ResearchNote): void }): ReactNode {
  const { userId } = useWorkspace();
  if (entry.type === 'message') return <MessageCard message={entry.message} />;
  if (entry.type === 'research') {
    return (
      <Stack gap={4}>
        <Inline wrap>
          <Detail>Research · {formatWhen(entry.at)}</Detail>
          {entry.recalled && <Pill tone="danger" label="Marked as wrong" />}
        </Inline>
        <NoteView note={entry.note} onPress={entry.recalled ? undefined : () => onNote(entry.note)} />
      </Stack>
    );
  }
  const { draft } = entry;
  const isPending = draft.status === 'pending';
  const undecided = isPending ? 'Awaiting approval' : 'Stopped';
  const tone = ['rejected', 'failed'].includes(draft.status) ? 'danger' : 'success';
  const reason = draft.rejectReason ?? draft.failReason;
  return (
    <Card gap={6}>
      <Inline wrap gap={6}>
        <Detail>Draft · {formatWhen(entry.at)}</Detail>
        <Pill tone={isPending ? 'warning' : tone} label={describeDecision(draft, userId) ?? undecided} />
      </Inline>
      <Text weight="600">{draft.subject}</Text>
      {draft.status !== 'sent' && <MarkdownView markdown={draft.body} />}
      {reason && <Detail>{reason}</Detail>}
    </Card>
  );
}

export function ConversationScreen({ id }: { id: string }): ReactNode {
  const subagent = useCall('subagents.get', { id }).data;
  const entries = useWholeList('subagents.conversation', { id });
  const [note, setNote] = useState<ResearchNote>();
  const links = subagent && (
    <>
      <Button
        grow={1}
        label="Contact"
        onPress={() => router.push(`/records/contact/${subagent.contactId}`)}
      />
      {subagent.threadId && (
        <Button grow={1} label="Mail thread" onPress={() => router.push(`/threads/${subagent.threadId}`)} />
      )}
    </>
  );
  return (
    <Screen
      back="Back"
      eyebrow={subagent?.agentName ?? ''}
      title={subagent?.contactName ?? 'Prospect'}
      corner={subagent && <StagePill stage={subagent.stage} />}
      actions={links}
    >
      {entries.data?.map((entry) => <Entry key={entry.id} entry={entry} onNote={setNote} />) ?? (
        <Missing result={entries} />
      )}
      {entries.data?.length === 0 && <Detail>The agent has not started on this prospect.</Detail>}
      {subagent?.closedReason && <Detail>Closed: {subagent.closedReason}</Detail>}
      {note && <NoteSheet note={note} onClose={() => setNote(undefined)} />}
    </Screen>
  );
}
