import type { Flag, FlagCode, Span } from './flag.ts';

/** More than this of one kind tells a reader nothing new, and bounds the work on any text. */
export const MAX_FLAGS_PER_CODE = 10;

const stopCodes: FlagCode[] = ['placeholder', 'wrong_name', 'model_leftover'];

export function flag(code: FlagCode, span: Span | null, message: string): Flag {
  return { code, level: stopCodes.includes(code) ? 'stop' : 'check', span, message };
}

export function spanOf(field: Span['field'], start: number, text: string): Span {
  return { field, start, end: start + text.length };
}

export function quote(text: string): string {
  const shown = text.trim();
  return `“${shown.length > 50 ? `${shown.slice(0, 50)}…` : shown}”`;
}

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export const LINK = /\b(?:https?:\/\/|www\.)[^\s<>()[\]"]+/gi;

/** Links hold percent signs, digits and capitals that are neither blanks nor claims. Offsets stay as they were. */
export function withoutLinks(text: string): string {
  return text.replace(LINK, (link) => (link.includes('{') ? link : '/'.repeat(link.length)));
}
