import { type ListResult, useList, useWorkspace } from '@approval/client/react';
import { type CrmRecord, type Entity, foldName } from '@approval/domain';
import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

export function useSearch(entity: Entity, typed: string): ListResult<CrmRecord> {
  const { workspaceId } = useWorkspace();
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(setSearch, DEBOUNCE_MS, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);

  const all = useList('records.list', { workspaceId, entity });
  const found = useList('records.list', { workspaceId, entity, search }, { enabled: search !== '' });
  if (search === '') return all;
  if (found.data) return found;
  // Until the server answers, and offline, what is already here is searched.
  const cached = all.data?.filter(({ name }) => foldName(name).includes(foldName(search)));
  return { ...found, data: cached?.length ? cached : undefined };
}
