import { diffWords } from 'diff';

export type Piece = { text: string; change: 'added' | 'removed' | null };

const CONTEXT_CHARACTERS = 40;
/** Past this the texts have little in common, and comparing them word by word only costs time. */
const MAX_EDITS = 300;

/** The changed words with a little of what surrounds them; empty when nothing changed. */
export function whatChanged(before: string, after: string): Piece[] {
  if (before === after) return [];
  const parts = diffWords(before, after, { maxEditLength: MAX_EDITS });
  if (!parts)
    return [
      { text: before, change: 'removed' },
      { text: after, change: 'added' },
    ];
  return parts.map(({ value, added, removed }, index) => {
    if (added || removed) return { text: value, change: added ? 'added' : 'removed' };
    if (value.length <= 2 * CONTEXT_CHARACTERS) return { text: value, change: null };
    const head = index === 0 ? '' : value.slice(0, CONTEXT_CHARACTERS).replace(/\S*$/, '');
    const tail = index === parts.length - 1 ? '' : value.slice(-CONTEXT_CHARACTERS).replace(/^\S*/, '');
    return { text: `${head}…${tail}`, change: null };
  });
}
