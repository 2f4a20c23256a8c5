import { invalid } from './errors.ts';

const MAX_DEPTH = 12;

/** PostgreSQL stores neither a NUL nor half of a surrogate pair, so refuse them by name, for every call at once. */
export function assertStorable(value: unknown, path: string[] = []): void {
  const refuse = (problem: string): never => {
    throw invalid({ [path.join('.') || 'body']: problem });
  };
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) refuse('Contains a character that is not text');
  } else if (typeof value === 'object' && value !== null) {
    if (path.length === MAX_DEPTH) refuse(`Nested more than ${MAX_DEPTH} deep`);
    for (const [key, child] of Object.entries(value)) assertStorable(child, [...path, key]);
  }
}
