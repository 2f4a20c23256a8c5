import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { detect } from 'chardet';
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';
import { refusal } from '#platform/http/errors.ts';

export type SourceRow = { number: number; cells: string[] };
export type Table = { header: string[]; rows: SourceRow[]; footerRows: number };

const MAX_COLUMNS = 1000;
const MAX_ROWS = 1_000_000;
const HEAD_CHARACTERS = 200_000;
const HEAD_ROWS = 30;
const SLICE_CHARACTERS = 256 * 1024;
const FOOTER =
  /^(?:grand |sub)?totals?\b(?!\s+\p{L})|^[\p{L} ]{1,30}: *\d[\d\s.,:/-]*$|^total (?:rows|records|count)|copyright (?:\(c\)|\d)|©|^confidential(?: information|$)|generated (?:by|on|at)|^exported\b|^end of|^[-=`_*]{3}|^source:|^notes?:|^page \d|^\(?\d+ (?:rows|records)/iu;

const filled = (cells: string[]): number => cells.filter(Boolean).length;

function decode(bytes: Buffer): string {
  const defaultEncoding =
    isUtf8(bytes) && !bytes.includes(0) ? 'utf-8' : (detect(bytes.subarray(0, 1_000_000)) ?? undefined);
  const text = decodeBuffer(bytes, { defaultEncoding, maxBytes: 3 });
  if (text.includes('\0'))
    throw refusal('BAD_REQUEST', 'This is not a CSV file. Save it as “CSV UTF-8” and try again');
  return text.replace(/\r+\n?/g, '\n');
}

/** The header is the first row that names the most known columns, so title rows above it mislead nothing. */
function findHeader(
  text: string,
  countKnown: (cells: string[]) => number,
): { delimiter: string; index: number } {
  const candidates = [',', ';', '\t', '|'].flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, HEAD_CHARACTERS), {
      delimiter,
      newline: '\n',
      preview: HEAD_ROWS,
    }).data.map((cells, index) => ({
      delimiter,
      index,
      score: countKnown(cells.slice(0, MAX_COLUMNS)) * 2 + Number(filled(cells) > 1),
    })),
  );
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best), {
    delimiter: ',',
    index: 0,
    score: 0,
  });
}

async function* slices(text: string): AsyncGenerator<string> {
  for (let at = 0; at < text.length; at += SLICE_CHARACTERS) {
    yield text.slice(at, at + SLICE_CHARACTERS);
    await yieldToRequests();
  }
}

/** A spreadsheet export guards a cell that looks like a formula with an apostrophe. */
const cleanCell = (cell: string): string => cell.trim().replace(/^'(?=[=+\-@])/, '');

function parseRows(text: string, delimiter: string): Promise<SourceRow[]> {
  const rows: SourceRow[] = [];
  let number = 0;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(Readable.from(slices(text)), {
      delimiter,
      newline: '\n',
      step({ data, errors }, parser) {
        number++;
        const problem = [
          errors.some(({ code }) => code === 'MissingQuotes') &&
            `Row ${number} opens a quotation mark that is never closed`,
          data.length > MAX_COLUMNS && `Row ${number} has over ${MAX_COLUMNS} columns`,
          number > MAX_ROWS && 'The file has over a million rows. Split it',
        ].find(Boolean);
        if (problem) {
          reject(refusal('BAD_REQUEST', problem));
          parser.abort();
        }
        const cells = data.map(cleanCell);
        if (filled(cells) > 0) rows.push({ number, cells });
      },
      complete: () => resolve(rows),
      error: reject,
    });
  });
}

/** Reports end in lines of one cell, or in totals. A last contact with only a name has none of their words. */
function findFooter(rows: SourceRow[]): number {
  let start = rows.length;
  const isFooterWording = ({ cells }: SourceRow): boolean => FOOTER.test(cells.find(Boolean) ?? '');
  for (
    let row = rows[start - 1];
    row && (filled(row.cells) === 1 || (isFooterWording(row) && filled(row.cells) <= 3));
    row = rows[start - 1]
  )
    start--;
  const first = rows.slice(start).findIndex(isFooterWording);
  if (first < 0) return rows.length;
  // The report's title may stand just above, after a gap.
  const [before, title] = [rows[start + first - 2], rows[start + first - 1]];
  return (
    start +
    first -
    Number(
      Boolean(
        first > 0 &&
          before &&
          title &&
          title.number > before.number + 1 &&
          rows[start + first]?.number === title.number + 1,
      ),
    )
  );
}

export async function readTable(bytes: Buffer, countKnown: (cells: string[]) => number): Promise<Table> {
  const text = decode(bytes);
  const { delimiter, index } = findHeader(text, countKnown);
  const [header, ...rows] = (await parseRows(text, delimiter)).filter(({ number }) => number > index);
  if (!header) throw refusal('BAD_REQUEST', 'The file is empty');
  const end = findFooter(rows);
  // Files joined end to end repeat their header.
  const body = rows
    .slice(0, end)
    .filter(({ cells }) => header.cells.some((name, column) => name !== cells[column]));
  return { header: header.cells, rows: body, footerRows: rows.length - body.length };
}
