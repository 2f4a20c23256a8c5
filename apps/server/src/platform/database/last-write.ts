/**
 * Keeps those of `values` that were not edited later, and stamps them. A tie goes to the newcomer, so edits made
 * within one millisecond keep their order. An edit's time is never in the future.
 */
export function keepLatest<Values extends object>(
  values: Values,
  stamps: Record<string, string>,
  { editedAt, now }: { editedAt: string | undefined; now: Date },
  prefix = '',
): { values: Partial<Values>; stamps: Record<string, string> } {
  const at = editTime(editedAt, now);
  const winners = Object.entries(values).filter(
    ([key, value]) => value !== undefined && at >= (stamps[prefix + key] ?? ''),
  );
  return {
    values: Object.fromEntries(winners) as Partial<Values>,
    stamps: { ...stamps, ...Object.fromEntries(winners.map(([key]) => [prefix + key, at])) },
  };
}

export function editTime(editedAt: string | undefined, now: Date): string {
  return (editedAt && new Date(editedAt) < now ? new Date(editedAt) : now).toISOString();
}
