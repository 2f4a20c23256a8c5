import { useCall, useWorkspace } from '@approval/client/react';
import { WriterSettings } from '@approval/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Field, Form, Missing, Page, tell } from '@/ui';

const providers = [
  { value: 'local', label: 'The local writer: templates, no key needed' },
  { value: 'anthropic', label: 'Anthropic' },
  { value: 'openai', label: 'OpenAI' },
  { value: 'compatible', label: 'An OpenAI-compatible endpoint, such as Ollama or llama.cpp' },
];

const Typed = WriterSettings.extend({
  model: z.string().nullable(),
  baseUrl: z.string().nullable(),
  apiKey: z.string(),
});

export function WriterPage(): ReactNode {
  const { call, workspaceId } = useWorkspace();
  const writer = useCall('writer.get', { workspaceId });
  async function save({ model, baseUrl, apiKey, ...settings }: z.output<typeof Typed>): Promise<void> {
    await call('writer.update', {
      workspaceId,
      ...settings,
      model: model || null,
      baseUrl: (settings.provider === 'compatible' && baseUrl) || null,
      apiKey: apiKey || undefined,
    });
    writer.retry();
    tell('Saved');
  }
  return (
    <Page
      title="Writer"
      about="What drafts the emails. A model gets the contact's record, the research and the thread; it has no tools and cannot send."
    >
      {writer.data ? (
        <Form schema={Typed} values={{ ...writer.data, apiKey: '' }} action="Save" onSubmit={save}>
          {({ provider }) => (
            <>
              <Field name="provider" label="Provider" options={providers} />
              {provider === 'compatible' && (
                <Field name="baseUrl" label="Address" placeholder="http://localhost:11434/v1" />
              )}
              {provider !== 'local' && (
                <>
                  <Field name="model" label="Model" />
                  <Field
                    name="apiKey"
                    label="API key"
                    type="password"
                    autoComplete="new-password"
                    description={
                      writer.data?.hasApiKey
                        ? 'Leave empty to keep the stored key.'
                        : 'Stored encrypted, and never shown again.'
                    }
                  />
                  <Field name="dailyTokenBudget" label="Tokens a day, for all agents" type="number" />
                </>
              )}
            </>
          )}
        </Form>
      ) : (
        <Missing result={writer} />
      )}
    </Page>
  );
}
