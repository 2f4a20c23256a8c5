import { useIsUnsynced } from '@approval/client/react';
import type { CrmRecord, Deal, Entity } from '@approval/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Avatar, Detail, Inline, Person, Pill, Row } from '@/ui';

export const entityOptions: { value: Entity; label: string }[] = [
  { value: 'contact', label: 'Contacts' },
  { value: 'company', label: 'Companies' },
  { value: 'deal', label: 'Deals' },
];

const icons = { contact: undefined, company: 'buildingComplex', deal: 'handshake' } as const;

export function formatAmount({ amount, currency }: Deal): string | undefined {
  return amount?.toLocaleString(
    undefined,
    currency ? { style: 'currency', currency, minimumFractionDigits: amount % 1 ? undefined : 0 } : {},
  );
}

function summarise(record: CrmRecord): string {
  if (record.entity === 'company') return record.domain ?? '';
  const parts =
    record.entity === 'deal'
      ? [formatAmount(record), record.stage]
      : [record.title, record.companyName ?? record.email];
  return parts.filter(Boolean).join(' · ');
}

export function UnsyncedPill({ id }: { id: string }): ReactNode {
  return useIsUnsynced(id) && <Pill tone="warning" icon="cloudUpload" label="Not synced" />;
}

export const RecordRow = memo(function RecordRow({
  record,
  onPick,
}: {
  record: CrmRecord;
  onPick?(record: CrmRecord): void;
}): ReactNode {
  const summary = summarise(record);
  return (
    <Row
      lead={<Avatar name={record.name} icon={icons[record.entity]} />}
      onPress={() => (onPick ? onPick(record) : router.push(`/records/${record.entity}/${record.id}`))}
    >
      <Inline wrap gap={6}>
        <Person name={record.name} />
        <UnsyncedPill id={record.id} />
      </Inline>
      {summary !== '' && <Detail lines={1}>{summary}</Detail>}
    </Row>
  );
});
