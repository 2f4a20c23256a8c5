import { type DecimalMark, foldName, type ImportOptions, parseTypedNumber } from '@approval/domain';

type DateOrder = NonNullable<ImportOptions['dateOrder']>;

const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const yes = new Set([
  'true',
  'yes',
  'y',
  '1',
  'x',
  'ja',
  'wahr',
  'oui',
  'vrai',
  'si',
  'verdadero',
  'opted out',
  'unsubscribed',
]);
const no = new Set(['false', 'no', 'n', '0', 'nein', 'falsch', 'non', 'faux', 'falso', 'subscribed']);

export function readYesNo(cell: string): boolean | null {
  const word = foldName(cell);
  return yes.has(word) || (no.has(word) ? false : null);
}

export function readNumber(cell: string, mark: DecimalMark): number | null {
  const bare = cell
    .normalize('NFKC')
    .replace(/[$€£¥₹]|\b[A-Z]{3}\b/g, '')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
  // A spreadsheet writes large numbers with an exponent.
  return /^-?\d(?:[.,]\d+)?e[-+]?\d{1,2}$/i.test(bare)
    ? Number(bare.replace(',', '.'))
    : parseTypedNumber(bare, mark);
}

/** As YYYY-MM-DD. A time after the date is dropped. */
export function readDate(cell: string, order: DateOrder): string | null {
  const parts = /^(\d{1,4}|[a-z]{3,9})[-/. ]{1,2}(\d{1,2}|[a-z]{3,9})[-/., ]{1,2}(\d{1,4})(?:$|[t ,])/.exec(
    cell.toLowerCase(),
  );
  if (!parts) return null;
  const [, first = '', second = '', third = ''] = parts;
  const isMonthFirst = /\D/.test(first) || (order === 'mdy' && !/\D/.test(second));
  const dayLast = isMonthFirst ? [third, first, second] : [third, second, first];
  const [year = '', month = '', day = ''] = /^\d{4}$/.test(first) ? [first, second, third] : dayLast;
  const monthNumber = Number(month) || months.indexOf(month.slice(0, 3)) + 1;
  // Spreadsheets take 30 to 99 for the last century.
  const century = Number(year) < 30 ? '20' : '19';
  const text = `${year.length === 2 ? century : ''}${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^\d{4}-/.test(text) && new Date(text).toJSON()?.startsWith(text) ? text : null;
}

/**
 * Which of two readings a whole column is in. Only a cell that fits one alone settles it; with none, or with
 * cells that disagree, the first cell whose meaning depends on it comes back to be asked about.
 */
export function settleReading<Way>(
  cells: string[],
  ways: [Way, Way],
  read: (cell: string, way: Way) => unknown,
): { way: Way } | { doubt: string } {
  const proven = new Set<Way>();
  let doubt: string | undefined;
  for (const cell of cells) {
    const [one, other] = ways.map((way) => read(cell, way));
    if (one === other) continue;
    if (one === null || other === null) proven.add(ways[Number(one === null)] as Way);
    else doubt ??= cell;
  }
  const [way = ways[0]] = proven;
  return doubt === undefined || proven.size === 1 ? { way } : { doubt };
}
