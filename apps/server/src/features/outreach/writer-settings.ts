import type { CallInput, CallOutput, WriterSettings } from '@approval/domain';
import { describeChanges, recordChange } from '#features/audit';
import type { Actor } from '#platform/http/access.ts';
import { invalid } from '#platform/http/errors.ts';
import type { Tx } from '#platform/services.ts';
import { wakeAgentsWithWork } from './worker.ts';
import { readWriterSettings, type StoredWriterSettings, saveWriterSettings } from './writer-store.ts';

export function presentSettings({
  sealedApiKey,
  ...settings
}: StoredWriterSettings): CallOutput<'writer.get'> {
  return { ...settings, hasApiKey: sealedApiKey !== null };
}

export async function changeWriter(
  tx: Tx,
  admin: Actor,
  { workspaceId, apiKey, ...settings }: CallInput<'writer.update'>,
): Promise<StoredWriterSettings> {
  const before = await readWriterSettings(tx.db, workspaceId);
  // A stored key never follows a new address, where whoever changed it could read the key.
  const keptKey =
    before.provider === settings.provider && before.baseUrl === settings.baseUrl ? before.sealedApiKey : null;
  const newKey = apiKey?.trim() ? tx.secrets.encrypt(apiKey.trim()) : null;
  const after = { workspaceId, ...settings, sealedApiKey: apiKey === undefined ? keptKey : newKey };
  assertUsable(after);

  await saveWriterSettings(tx.db, after);
  const changes = [
    describeChanges<WriterSettings>(before, settings),
    after.sealedApiKey !== before.sealedApiKey && 'the API key',
  ];
  if (changes.some(Boolean))
    await recordChange(tx, admin, `Changed the writer: ${changes.filter(Boolean).join(', ')}`);
  await wakeAgentsWithWork(tx, workspaceId);
  return after;
}

function assertUsable({ provider, model, baseUrl, sealedApiKey }: StoredWriterSettings): void {
  const address = baseUrl === null ? null : new URL(baseUrl);
  if (address?.username || address?.password)
    throw invalid({ baseUrl: 'Enter the key as the API key, not in the address' });
  if (provider === 'local') return;
  if (!model) throw invalid({ model: 'Enter the name of a model' });
  if (provider === 'compatible' && !address) throw invalid({ baseUrl: 'Enter the address of the endpoint' });
  if (provider !== 'compatible' && !sealedApiKey)
    throw invalid({ apiKey: 'Enter the API key for this provider and address' });
}
