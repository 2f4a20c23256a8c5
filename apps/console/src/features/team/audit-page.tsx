import { useList, useWorkspace } from '@approval/client/react';
import type { AuditEntry, DraftEmail } from '@approval/domain';
import { NativeSelect, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { Action, DataTable, formatTime, openDialog, Page } from '@/ui';

const kinds = [
  { value: '', label: 'Everything' },
  { value: 'decision', label: 'Decisions' },
  { value: 'settings', label: 'Settings' },
];

function showEmail({ fromName, fromEmail, toEmail, subject, body, signature, footer }: DraftEmail): void {
  const parts = [
    `From: ${fromName} <${fromEmail}>\nTo: ${toEmail}\nSubject: ${subject}`,
    body,
    signature,
    footer,
  ];
  openDialog(
    'The exact text',
    <Text style={{ whiteSpace: 'pre-wrap' }}>{parts.filter(Boolean).join('\n\n')}</Text>,
  );
}

export function AuditPage(): ReactNode {
  const [kind, setKind] = useState('');
  const entries = useList('audit.list', {
    workspaceId: useWorkspace().workspaceId,
    kind: (kind || undefined) as AuditEntry['kind'],
  });
  return (
    <Page
      title="Audit log"
      about="Who decided which exact text, and who changed which setting."
      actions={
        <NativeSelect
          aria-label="Show"
          data={kinds}
          value={kind}
          onChange={({ target }) => setKind(target.value)}
        />
      }
    >
      <DataTable
        result={entries}
        empty="Nothing yet."
        columns={{
          When: ({ at }) => formatTime(at),
          Who: ({ actorName }) => actorName,
          What: ({ summary, acknowledged }) =>
            `${summary}${acknowledged.length > 0 ? ` (acknowledged: ${acknowledged.join(', ')})` : ''}`,
          Actions: ({ email }) =>
            email && (
              <Action size="compact-sm" run={() => showEmail(email)}>
                Show text
              </Action>
            ),
        }}
      />
    </Page>
  );
}
