import { useCall, useIsAdmin, useList, useWorkspace } from '@approval/client/react';
import type { CallInput, CrmRecord, RecordRef } from '@approval/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Linking, View } from 'react-native';
import { AgentWork } from '@/features/agents';
import { formatAmount, RecordRow, UnsyncedPill } from '@/features/records';
import {
  Button,
  Card,
  confirm,
  formatDay,
  goBack,
  Inline,
  Missing,
  Rows,
  Screen,
  SectionHeader,
  Text,
} from '@/ui';
import { toDay } from './field-input';
import { type FormField, formFields, storedValue, toFormValue, useDefinitions } from './form-fields';
import { RecordForm } from './record-form';
import { RecordTabs } from './record-tabs';

function call(phone: string): void {
  void Linking.openURL(`tel:${phone.replace(/\(0\)|(?:ext|x).*|[^\d+]/gi, '')}`);
}

function Value({ record, field }: { record: CrmRecord; field: FormField }): ReactNode {
  const value = storedValue(record, field);
  const link = toFormValue(record, field);
  if (link && typeof link === 'object')
    return (
      <Button
        look="link"
        label={link.name}
        onPress={() => router.push(`/records/${link.entity}/${link.id}`)}
      />
    );
  if (value === null || value === undefined) return <Text color="muted">—</Text>;
  if (field.path === 'phone')
    return <Button look="link" icon="phone" label={String(value)} onPress={() => call(String(value))} />;
  if (field.path === 'amount' && record.entity === 'deal') return <Text>{formatAmount(record)}</Text>;
  if (typeof value === 'boolean') return <Text>{value ? 'Yes' : 'No'}</Text>;
  const day = field.type === 'date' && toDay(value);
  return <Text selectable>{day ? formatDay(day) : value.toLocaleString()}</Text>;
}

function Linked({ title, filter }: { title: string; filter: CallInput<'records.list'> }): ReactNode {
  const records = useList('records.list', filter);
  if (!records.data?.length) return null;
  return (
    <View>
      <SectionHeader inset={0}>{title}</SectionHeader>
      <Rows
        result={records}
        empty={{ icon: 'users', title }}
        renderRow={(record) => <RecordRow record={record} />}
      />
    </View>
  );
}

function RecordView({ record }: { record: CrmRecord }): ReactNode {
  const { edits, userId, workspaceId } = useWorkspace();
  const isAdmin = useIsAdmin();
  const { entity, id, name } = record;
  const fields = formFields(entity, useDefinitions(entity) ?? []).slice(1);
  const phone = entity === 'contact' && record.phone;

  async function remove(): Promise<void> {
    const detail = entity === 'contact' ? 'Unsent emails to them will not go.' : undefined;
    if (!(await confirm({ title: `Delete ${name}?`, detail, action: 'Delete' }))) return;
    goBack();
    edits.deleteRecord(record);
  }

  return (
    <Screen
      back="Back"
      title={name}
      corner={<UnsyncedPill id={id} />}
      actions={
        <>
          {(isAdmin || record.ownerId === userId) && (
            <Button grow={1} tone="danger" label="Delete" onPress={remove} />
          )}
          <Button grow={1} label="Edit" onPress={() => router.push(`/records/${entity}/${id}/edit`)} />
          {phone ? (
            <Button grow={3} look="solid" icon="phone" label="Call" onPress={() => call(phone)} />
          ) : null}
        </>
      }
    >
      <Card gap={0} style={{ paddingVertical: 6 }}>
        {fields.map((field) => (
          <Inline key={field.name} spread wrap style={{ minHeight: 40, rowGap: 0, alignContent: 'center' }}>
            <Text color="muted">{field.label}</Text>
            <Value record={record} field={field} />
          </Inline>
        ))}
      </Card>
      {entity === 'contact' && <AgentWork contact={record} />}
      {entity === 'company' && (
        <Linked title="Contacts" filter={{ workspaceId, entity: 'contact', companyId: id, limit: 15 }} />
      )}
      {entity !== 'deal' && (
        <Linked title="Deals" filter={{ workspaceId, entity: 'deal', [`${entity}Id`]: id, limit: 15 }} />
      )}
      <RecordTabs record={record} />
    </Screen>
  );
}

export function RecordScreen({ entity, id, isEditing }: RecordRef & { isEditing?: boolean }): ReactNode {
  const result = useCall('records.get', { entity, id });
  // Kept once seen: a record deleted elsewhere must not take the typed text with it.
  const [seen, setSeen] = useState(result.data);
  if (result.data && !seen) setSeen(result.data);
  if (isEditing && seen) return <RecordForm entity={entity} record={result.data ?? seen} />;
  if (result.data) return <RecordView record={result.data} />;
  return (
    <Screen back="Back" title="Record">
      <Missing result={result} />
    </Screen>
  );
}
