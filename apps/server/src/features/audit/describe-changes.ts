import { isDeepStrictEqual } from 'node:util';

/** Such as `pending limit to 10, tone to "warm"`; empty when nothing differs. */
export function describeChanges<Settings extends object>(
  before: Settings,
  changes: Partial<Settings>,
): string {
  return Object.entries(changes)
    .filter(([key, value]) => value !== undefined && !isDeepStrictEqual(value, before[key as keyof Settings]))
    .map(
      ([key, value]) =>
        `${key.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)} to ${JSON.stringify(value)}`,
    )
    .join(', ');
}
