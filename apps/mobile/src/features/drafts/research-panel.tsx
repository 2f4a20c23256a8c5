import { useIsOnline, useWorkspace } from '@approval/client/react';
import type { CallOutput, ResearchNote } from '@approval/domain';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import {
  attempt,
  Button,
  Card,
  confirm,
  Detail,
  formatDay,
  Icon,
  Inline,
  Person,
  Sheet,
  Stack,
  Text,
  Touch,
} from '@/ui';

export function NoteView({
  note: { sourceTitle, excerpt, sourceLabel, url, gatheredAt },
  onPress,
}: {
  note: ResearchNote;
  onPress?(): void;
}): ReactNode {
  const words = (
    <Stack gap={2}>
      <Text weight="600">{sourceTitle}</Text>
      <Text color="muted">{excerpt}</Text>
    </Stack>
  );
  return (
    <Stack gap={0}>
      {onPress ? <Touch onPress={onPress}>{words}</Touch> : words}
      <Inline spread wrap style={{ rowGap: 0, minHeight: 32 }}>
        {url ? (
          <Button look="link" icon="externalLink" label={sourceLabel} onPress={() => Linking.openURL(url)} />
        ) : (
          <Detail>{sourceLabel}</Detail>
        )}
        <Detail>Gathered {formatDay(gatheredAt)}</Detail>
      </Inline>
    </Stack>
  );
}

export function ResearchPanel({
  notes,
  onOpen,
}: {
  notes: ResearchNote[];
  onOpen(note: ResearchNote): void;
}): ReactNode {
  const [isOpen, setOpen] = useState(true);
  return (
    <Card style={{ paddingVertical: 4 }} gap={4}>
      <Touch aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Inline spread>
          <Person name="Research" about={String(notes.length)} />
          <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} />
        </Inline>
      </Touch>
      {isOpen && notes.map((note) => <NoteView key={note.id} note={note} onPress={() => onOpen(note)} />)}
    </Card>
  );
}

/** A note's evidence, and its recall. */
export function NoteSheet({ note, onClose }: { note: ResearchNote; onClose(): void }): ReactNode {
  const { call } = useWorkspace();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<'reading' | 'asking' | CallOutput<'drafts.recallNote'>>('reading');

  async function recall(): Promise<void> {
    setStep('asking');
    const question = {
      title: 'Mark this note as wrong?',
      detail: 'Every unsent email that rests on it comes back for approval, and the agents stop using it.',
      action: 'Mark as wrong',
    };
    setStep(
      ((await confirm(question)) && (await attempt(() => call('drafts.recallNote', { noteId: note.id })))) ||
        'reading',
    );
  }

  if (step === 'asking') return null;
  if (step === 'reading') {
    return (
      <Sheet title="From the research" onClose={onClose}>
        <NoteView note={note} />
        <Button tone="danger" label="This is wrong" disabled={!isOnline} onPress={recall} />
      </Sheet>
    );
  }
  const { returnedDrafts, alreadySent } = step;
  return (
    <Sheet title="Marked as wrong" onClose={onClose}>
      <Text size="body">
        {returnedDrafts === 1 ? '1 approved email is' : `${returnedDrafts} approved emails are`} back for
        approval. {alreadySent.length > 0 ? 'These people already received it:' : 'Nobody has received it.'}
      </Text>
      {alreadySent.map(({ id, contactName, toEmail }) => (
        <Person key={id} name={contactName} about={toEmail} lines={2} />
      ))}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
