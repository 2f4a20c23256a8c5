import { useIsOnline, useWorkspace } from '@approval/client/react';
import { checkDraft, type Draft, DraftText } from '@approval/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Detail, goBack, Screen, TextField, useLeaveGuard } from '@/ui';
import { keepEdit, keptEdit } from './decide';
import { WithDraft } from './draft-screen';
import { FlagNotices, LastReply, OutcomeNotice, SecondLook } from './notices';
import { useDecision } from './use-decision';

function Editor({ draft }: { draft: Draft }): ReactNode {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { isSettled, approval, commit, moveOn } = useDecision(draft);
  const [defaultValues] = useState(
    () => keptEdit(workspace, draft.id) ?? { subject: draft.subject, body: draft.body },
  );
  const { control, handleSubmit, watch } = useForm({ resolver: zodResolver(DraftText), defaultValues });
  const { subject, body } = watch();
  const isDirty = subject !== draft.subject || body !== draft.body;
  useEffect(
    () => keepEdit(workspace, draft.id, isDirty ? { subject, body } : null),
    [workspace, draft.id, isDirty, subject, body],
  );
  const leave = useLeaveGuard(isDirty, () => keepEdit(workspace, draft.id, null));

  const save = handleSubmit(async (edits) => {
    const choice = !isSettled() && (await approval(checkDraft(edits, draft, new Date())));
    if (!choice) return;
    commit({ ...choice, edits });
    leave(moveOn);
  });

  return (
    <Screen
      title="Edit draft"
      eyebrow={`To ${draft.contactName}`}
      actions={
        <>
          <Button grow={1} label="Cancel" onPress={goBack} />
          <Button
            grow={3}
            look="solid"
            tone="success"
            icon="check"
            label="Save & approve"
            disabled={!isOnline}
            onPress={save}
          />
        </>
      }
    >
      {draft.status === 'pending' ? <SecondLook draft={draft} /> : <OutcomeNotice draft={draft} wasPending />}
      <LastReply draft={draft} />
      <TextField control={control} name="subject" label="Subject" />
      <TextField control={control} name="body" label="Body" multiline style={{ minHeight: 300 }} />
      <FlagNotices flags={checkDraft({ subject, body: body.slice(0, 20_000) }, draft, new Date())} />
      <Detail>Markdown works here. The signature and footer are added below it.</Detail>
    </Screen>
  );
}

export function EditScreen({ id }: { id: string }): ReactNode {
  return <WithDraft id={id} render={(draft) => <Editor draft={draft} />} />;
}
