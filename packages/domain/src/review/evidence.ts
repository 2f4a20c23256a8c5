import { wordSet } from './finding.ts';

export type Evidence = { start: number; end: number; noteId: string };

const WORD = /[\p{L}\p{N}$€£%]+(?:[.,'’][\p{L}\p{N}]+)*/gu;
const MIN_WORDS = 3;
const filler = wordSet(
  'a an the of in on at to for and or but with by from is are was has have had will that this it its your our you we as be',
);

const wordsOf = (text: string): string[] => text.toLowerCase().match(WORD) ?? [];

/** The phrases of a text that repeat a note for three words or more, in order and without overlap. */
export function findEvidence(text: string, notes: { id: string; excerpt: string }[]): Evidence[] {
  const noteByPhrase = new Map<string, string>();
  for (const { id, excerpt } of notes) {
    const words = wordsOf(excerpt);
    for (let at = 0; at + MIN_WORDS <= words.length; at++)
      noteByPhrase.set(words.slice(at, at + MIN_WORDS).join(' '), id);
  }

  const words = [...text.matchAll(WORD)];
  const found: Evidence[] = [];
  for (const [at, first] of words.entries()) {
    const phrase = words.slice(at, at + MIN_WORDS);
    const noteId = noteByPhrase.get(phrase.map(([word]) => word.toLowerCase()).join(' '));
    const last = phrase.at(-1);
    if (!noteId || !last) continue;
    const previous = found.at(-1);
    const end = last.index + last[0].length;
    if (!previous || previous.end <= first.index) found.push({ start: first.index, end, noteId });
    else if (previous.noteId === noteId) previous.end = end;
  }
  return found.filter(
    ({ start, end }) => wordsOf(text.slice(start, end)).filter((word) => !filler.has(word)).length >= 2,
  );
}
