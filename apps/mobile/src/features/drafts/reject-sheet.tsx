import { useIsAdmin, useWorkspace } from '@approval/client/react';
import { type Decision, type Draft, RejectReason } from '@approval/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { attempt, Button, Chips, Sheet, SwitchRow, TextField } from '@/ui';
import type { Choice } from './decide';

const Form = z.object({ reason: RejectReason });

const nextSteps: { value: Decision['next']; label: string }[] = [
  { value: undefined, label: 'Just this email' },
  { value: 'rewrite', label: 'Rewrite with my note' },
  { value: 'skip', label: 'Skip this person' },
  { value: 'block', label: 'Never contact them' },
];

type Props = { draft: Draft; onReject(choice: Choice, onApplied?: () => void): void; onClose(): void };

export function RejectSheet({ draft, onReject, onClose }: Props): ReactNode {
  const { call } = useWorkspace();
  const isAdmin = useIsAdmin();
  const [next, setNext] = useState<Decision['next']>();
  const [isRule, setIsRule] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(Form), defaultValues: { reason: '' } });
  const isRewrite = next === 'rewrite';

  const reject = handleSubmit(({ reason }) => {
    const keepRule = (): void =>
      void attempt(() => call('agents.addRule', { id: draft.agentId, rule: reason }));
    onReject({ action: 'reject', reason, next }, isRewrite && isRule && reason ? keepRule : undefined);
  });

  return (
    <Sheet title="Reject this email" onClose={onClose}>
      <Chips label="What next" options={nextSteps} value={next} onChange={setNext} />
      <TextField
        control={control}
        name="reason"
        label={isRewrite ? 'Note for the rewrite' : 'Reason (optional)'}
        multiline
        style={{ minHeight: 88 }}
      />
      {isRewrite && isAdmin && (
        <SwitchRow
          label="Keep as a standing rule"
          detail={`${draft.agentName} follows it in every email.`}
          value={isRule}
          onChange={setIsRule}
        />
      )}
      <Button look="solid" tone="danger" label="Reject" onPress={reject} />
    </Sheet>
  );
}
