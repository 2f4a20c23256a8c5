import { useList, useWorkspace } from '@approval/client/react';
import { type CrmRecord, Entity } from '@approval/domain';
import { Checkbox, Group, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { download, postFile } from '@/platform/files';
import { Action, DataTable, openDialog, Page } from '@/ui';
import { EnrolForm } from './enrol-form';

export const entityNames = { contact: 'Contacts', company: 'Companies', deal: 'Deals' };

const shownFields = {
  contact: { Name: 'name', Email: 'email', 'Job title': 'title', Company: 'companyName' },
  company: { Name: 'name', Domain: 'domain' },
  deal: { Name: 'name', Amount: 'amount', Currency: 'currency', Stage: 'stage', Company: 'companyName' },
};

export function EntitySelect({
  value,
  onChange,
}: {
  value: Entity;
  onChange(entity: Entity): void;
}): ReactNode {
  const data = Entity.options.map((entity) => ({ value: entity, label: entityNames[entity] }));
  return (
    <NativeSelect
      label="Kind of record"
      data={data}
      value={value}
      onChange={({ target }) => onChange(Entity.parse(target.value))}
    />
  );
}

const show = (value: unknown): string | undefined =>
  typeof value === 'boolean' ? ['No', 'Yes'][Number(value)] : value?.toLocaleString();

export function RecordsPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const [entity, setEntity] = useState<Entity>('contact');
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed, 300);
  const [chosen, setChosen] = useState<string[]>([]);
  const fields =
    useList('fields.list', { workspaceId }).data?.filter((field) => field.entity === entity) ?? [];
  const isContacts = entity === 'contact';
  const everyone = search ? 'Enrol all that match' : 'Enrol all contacts';
  const enrolLabel = chosen.length > 0 ? `Enrol ${chosen.length} selected` : everyone;

  const columns = {
    ...(isContacts && {
      Select: ({ id, name }: CrmRecord) => (
        <Checkbox
          aria-label={`Select ${name}`}
          checked={chosen.includes(id)}
          onChange={({ target }) =>
            setChosen(target.checked ? [...chosen, id] : chosen.filter((other) => other !== id))
          }
        />
      ),
    }),
    ...Object.fromEntries(
      fields.map(({ key, label }) => [label, ({ custom }: CrmRecord) => show(custom[key])]),
    ),
  };
  const standard = Object.entries(shownFields[entity]).map(([label, field]) => [
    label,
    (record: CrmRecord) => show(record[field as keyof CrmRecord]),
  ]);
  const erase = ({ id, name }: CrmRecord): ReactNode => (
    <Action
      size="compact-sm"
      warning={`This deletes ${name}'s record, mail, drafts and history for good. Their address stays on the do-not-contact list.`}
      run={() => call('doNotContact.erase', { workspaceId, contactId: id })}
    >
      Erase
    </Action>
  );

  async function exportAll(): Promise<void> {
    download(
      `${entityNames[entity].toLowerCase()}.csv`,
      await (await postFile('exports/csv', { workspaceId, entity })).blob(),
    );
  }

  const actions = (
    <>
      <Action variant="default" run={exportAll}>
        Export CSV
      </Action>
      {isContacts && (
        <Action
          variant="filled"
          run={() => openDialog(enrolLabel, <EnrolForm chosen={chosen} search={search} />)}
        >
          {enrolLabel}
        </Action>
      )}
    </>
  );
  return (
    <Page title="Records" about="Create and edit single records in the phone app." actions={actions}>
      <Group>
        <EntitySelect value={entity} onChange={setEntity} />
        <TextInput
          label="Search by name"
          maxLength={200}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
      </Group>
      <DataTable
        result={useList('records.list', { workspaceId, entity, search })}
        empty={search ? 'No name matches.' : 'No records yet. Import some.'}
        columns={{
          ...(isContacts && { Select: columns.Select }),
          ...Object.fromEntries(standard),
          ...columns,
          ...(isContacts && { Actions: erase }),
        }}
      />
    </Page>
  );
}
