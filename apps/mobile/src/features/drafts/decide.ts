import type { WorkspaceClient } from '@approval/client';
import { readJson } from '@approval/client';
import type { Decision, Draft, DraftText } from '@approval/domain';
import { storage } from '@/platform/storage';

export type Choice = Omit<Decision, 'id' | 'version'>;

const editKey = ({ storagePrefix }: WorkspaceClient, draftId: string): string =>
  `${storagePrefix}edit|${draftId}`;

/** What was typed in the editor stays on the device until the server has it, or the person discards it. */
export function keepEdit(workspace: WorkspaceClient, draftId: string, text: Partial<DraftText> | null): void {
  if (text) storage.set(editKey(workspace, draftId), JSON.stringify(text));
  else storage.remove(editKey(workspace, draftId));
}

export function keptEdit(workspace: WorkspaceClient, draftId: string): DraftText | undefined {
  return readJson(storage, editKey(workspace, draftId));
}

/** Opens the undo window for exactly the version that the person was shown. */
export function decide(
  workspace: WorkspaceClient,
  { id, version, contactName }: Draft,
  choice: Choice,
  onApplied?: () => void,
): void {
  workspace.windows.open({
    decision: { id, version, ...choice },
    contactName,
    onApplied() {
      keepEdit(workspace, id, null);
      onApplied?.();
    },
  });
}

export function stopsOf({ flags }: Pick<Draft, 'flags'>): Draft['flags'] {
  return flags.filter(({ level }) => level === 'stop');
}
