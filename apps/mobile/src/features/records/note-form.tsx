import { useWorkspace } from '@approval/client/react';
import { NoteText, type RecordRef } from '@approval/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button, TextField } from '@/ui';

const Form = z.object({ text: NoteText });

export function NoteForm({ record, onAdded }: { record: RecordRef; onAdded?(): void }): ReactNode {
  const { edits } = useWorkspace();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(Form),
    defaultValues: { text: '' },
  });
  const add = handleSubmit(({ text }) => {
    edits.addNote(record, text);
    reset();
    onAdded?.();
  });
  return (
    <>
      <TextField control={control} name="text" label="Note" multiline style={{ minHeight: 72 }} />
      <Button tone="accent" label="Add note" onPress={add} />
    </>
  );
}
