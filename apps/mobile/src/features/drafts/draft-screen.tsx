import { useCall, useIsOnline } from '@approval/client/react';
import type { Draft, ResearchNote } from '@approval/domain';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useKeys } from '@/platform/host';
import {
  Avatar,
  Button,
  Detail,
  Inline,
  MARGIN,
  Missing,
  Person,
  Screen,
  Stack,
  Text,
  Touch,
  useColors,
} from '@/ui';
import type { Choice } from './decide';
import { MarkdownView, MarkedRuns, markFlags } from './markdown-view';
import { FlagNotices, LastReply, OutcomeNotice, SecondLook } from './notices';
import { OutgoingActions } from './outgoing-actions';
import { RejectSheet } from './reject-sheet';
import { NoteSheet, ResearchPanel } from './research-panel';
import { useDecision } from './use-decision';

function Addresses({ draft }: { draft: Draft }): ReactNode {
  const rule = {
    marginHorizontal: -MARGIN,
    paddingHorizontal: MARGIN,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: useColors().line,
  };
  return (
    <Touch style={rule} onPress={() => router.push(`/records/contact/${draft.contactId}`)}>
      <Inline gap={12}>
        <Avatar name={draft.contactName} />
        <Stack grow gap={0}>
          <Person
            name={draft.contactName}
            about={[draft.contactTitle, draft.companyName].filter(Boolean).join(', ')}
            lines={3}
          />
          <Detail>To {draft.toEmail}</Detail>
          <Detail>{`From ${draft.fromName} <${draft.fromEmail}>`}</Detail>
        </Stack>
      </Inline>
    </Touch>
  );
}

function DraftView({ draft }: { draft: Draft }): ReactNode {
  const isOnline = useIsOnline();
  const { place, queue, isSettled, approval, commit, moveOn } = useDecision(draft);
  const isPending = draft.status === 'pending';
  // A draft that a teammate decides stays on screen, buttons and all.
  const [wasPending, setWasPending] = useState(isPending);
  if (isPending && !wasPending) setWasPending(true);
  const [isRejecting, setRejecting] = useState(false);
  const [note, setNote] = useState<ResearchNote>();
  const flags = isPending ? draft.flags : [];
  const flagsIn = (field: string): Draft['flags'] => flags.filter(({ span }) => span?.field === field);

  function finish(choice: Choice | null, onApplied?: () => void): void {
    setRejecting(false);
    if (!choice || isSettled()) return;
    commit(choice, onApplied);
    moveOn();
  }
  const ifOpen = (act: () => unknown) => (): void => void (isOnline && !isSettled() && act());
  const approve = ifOpen(async () => finish(await approval(flags)));
  const reject = ifOpen(() => setRejecting(true));
  const edit = ifOpen(() => router.push(`/drafts/${draft.id}/edit`));
  const turn = (by: number) => (): void =>
    void (queue[place + by] && router.setParams({ id: queue[place + by]?.id }));
  useKeys({ a: approve, r: reject, e: edit, j: turn(1), k: turn(-1) }, useIsFocused());

  const decisions = (
    <>
      <Button grow={1} tone="danger" label="Reject" disabled={!isOnline} onPress={reject} />
      <Button grow={1} label="Edit" disabled={!isOnline} onPress={edit} />
      <Button
        grow={3}
        look="solid"
        tone="success"
        icon="check"
        label="Approve"
        disabled={!isOnline}
        onPress={approve}
      />
    </>
  );
  const isOutgoing = draft.status === 'queued' || draft.status === 'failed';

  return (
    <Screen
      back="Approvals"
      corner={place >= 0 && <Detail>{`${place + 1} of ${queue.length}`}</Detail>}
      actions={wasPending ? decisions : isOutgoing && <OutgoingActions inFull draft={draft} />}
    >
      <Addresses draft={draft} />
      {isPending ? <SecondLook draft={draft} /> : <OutcomeNotice draft={draft} wasPending={wasPending} />}
      <FlagNotices flags={flags} />
      <LastReply draft={draft} />
      <Text size="heading" weight="700" level={1}>
        <MarkedRuns
          runs={[{ text: draft.subject }]}
          marks={markFlags(draft.subject, draft.subject, flagsIn('subject'))}
        />
      </Text>
      <MarkdownView
        markdown={draft.body}
        flags={flagsIn('body')}
        research={draft.research}
        onEvidence={(id) => setNote(draft.research.find((candidate) => candidate.id === id))}
      />
      {draft.signature !== '' && <Text size="body">{draft.signature}</Text>}
      <Detail>{draft.footer}</Detail>
      <ResearchPanel notes={draft.research} onOpen={setNote} />
      {isRejecting && <RejectSheet draft={draft} onReject={finish} onClose={() => setRejecting(false)} />}
      {note && <NoteSheet note={note} onClose={() => setNote(undefined)} />}
    </Screen>
  );
}

export function WithDraft({ id, render }: { id: string; render(draft: Draft): ReactNode }): ReactNode {
  const result = useCall('drafts.get', { id });
  if (result.data) return render(result.data);
  return (
    <Screen back="Approvals" title="Draft">
      <Missing result={result} />
    </Screen>
  );
}

export function DraftScreen({ id }: { id: string }): ReactNode {
  return <WithDraft id={id} render={(draft) => <DraftView key={id} draft={draft} />} />;
}
