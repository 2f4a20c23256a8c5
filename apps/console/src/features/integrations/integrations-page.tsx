import { useList, useWorkspace } from '@approval/client/react';
import { API_PATH, line, WebhookEvent, WebUrl } from '@approval/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Action, DataTable, Field, Form, formatTime, openDialog, Page, Section, showSecret } from '@/ui';

const ONCE = 'It is shown only now.';

export function IntegrationsPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const keyForm = (
    <Form
      schema={z.object({ name: line(100) })}
      values={{ name: '' }}
      action="Create key"
      onSubmit={async (input) =>
        showSecret('API key', ONCE, (await call('apiKeys.create', { workspaceId, ...input })).key)
      }
    >
      <Field name="name" label="What it is for" />
    </Form>
  );
  const webhookForm = (
    <Form
      schema={z.object({ url: WebUrl })}
      values={{ url: '' }}
      action="Add webhook"
      onSubmit={async (input) =>
        showSecret(
          'Signing secret',
          ONCE,
          (await call('webhooks.create', { workspaceId, events: WebhookEvent.options, ...input })).secret,
        )
      }
    >
      <Field name="url" label="Address" description={`It gets ${WebhookEvent.options.join(', ')}.`} />
    </Form>
  );
  return (
    <Page
      title="API and webhooks"
      about={`Let any agent use this workspace as its approval gate. The workspace id is ${workspaceId}; MCP is at ${location.origin}${API_PATH}/mcp.`}
    >
      <Section
        title="API keys"
        about="A key can submit drafts and read outcomes. It can never decide one."
        actions={
          <Action variant="light" run={() => openDialog('New API key', keyForm)}>
            New key
          </Action>
        }
      >
        <DataTable
          result={useList('apiKeys.list', { workspaceId })}
          empty="No keys."
          columns={{
            Name: ({ name, hint }) => `${name} (…${hint})`,
            Created: ({ createdAt }) => formatTime(createdAt),
            Actions: ({ id }) => (
              <Action
                warning="Whatever uses this key stops working at once."
                run={() => call('apiKeys.revoke', { id })}
              >
                Revoke
              </Action>
            ),
          }}
        />
      </Section>
      <Section
        title="Webhooks"
        about="Signed as Standard Webhooks, and retried for three days."
        actions={
          <Action variant="light" run={() => openDialog('New webhook', webhookForm)}>
            New webhook
          </Action>
        }
      >
        <DataTable
          result={useList('webhooks.list', { workspaceId })}
          empty="No webhooks."
          columns={{
            Address: ({ url }) => url,
            'Last delivery': ({ lastError, lastDeliveredAt }) =>
              lastError ?? (lastDeliveredAt ? formatTime(lastDeliveredAt) : 'None yet'),
            Actions: ({ id }) => (
              <Action
                warning="Events that are still waiting are dropped."
                run={() => call('webhooks.remove', { id })}
              >
                Remove
              </Action>
            ),
          }}
        />
      </Section>
    </Page>
  );
}
