import { useWorkspace } from '@approval/client/react';
import type { CrmRecord, Entity, FieldDefinition } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Link } from '@/features/records';
import { Button, Screen, useLeaveGuard } from '@/ui';
import { FieldInput } from './field-input';
import { type FormValues, formFields, readForm, toFormValue, useDefinitions } from './form-fields';

type Props = { entity: Entity; record: CrmRecord | null };

function Form({ entity, record, definitions }: Props & { definitions: FieldDefinition[] }): ReactNode {
  const { edits } = useWorkspace();
  const fields = formFields(entity, definitions);
  const [start] = useState<FormValues>(() =>
    Object.fromEntries(fields.map((field) => [field.name, toFormValue(record, field)])),
  );
  const isChanged = (form: FormValues, name: string): boolean =>
    !record || JSON.stringify(form[name]) !== JSON.stringify(start[name]);

  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: start,
    resolver(form) {
      const { errors } = readForm(
        entity,
        fields.filter(({ name, required }) => required || isChanged(form, name)),
        definitions,
        form,
      );
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: form, errors: {} };
    },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit((form) => {
    // Only what was changed is sent, so that a teammate's edit of another field stands.
    const changed = fields.filter(({ name }) => isChanged(form, name));
    const { values } = readForm(entity, changed, definitions, form);
    const links = changed.filter(({ type }) => type === 'company' || type === 'contact');
    const names = Object.fromEntries(
      links.map(({ type, name }) => [`${type}Name`, (form[name] as Link | null)?.name ?? null]),
    );
    if (record) {
      if (changed.length > 0) edits.updateRecord(record, values, names);
      return leave();
    }
    const id = edits.createRecord(entity, values, names);
    leave(() => router.replace(`/records/${entity}/${id}`));
  });

  return (
    <Screen
      back="Back"
      title={`${record ? 'Edit' : 'New'} ${entity}`}
      actions={<Button grow={1} look="solid" label="Save" onPress={save} />}
    >
      {fields.map((field) => (
        <FieldInput key={field.name} control={control} field={field} />
      ))}
    </Screen>
  );
}

export function RecordForm(props: Props): ReactNode {
  const definitions = useDefinitions(props.entity);
  return <Form key={String(definitions !== undefined)} {...props} definitions={definitions ?? []} />;
}
