import {
  checkRecordValues,
  Domain,
  type FieldDefinition,
  foldName,
  type ImportOptions,
  type ImportQuestion,
  importTargets,
  RecordValues,
} from '@approval/domain';
import { invalid } from '#platform/http/errors.ts';
import { mapColumns } from './map-columns.ts';
import { readDate, readNumber, readYesNo, settleReading } from './read-cells.ts';
import type { SourceRow, Table } from './read-table.ts';

export type Incoming = {
  values: RecordValues & { name: string };
  /** The name was made from the address, so it replaces none. */
  isUnnamed: boolean;
  company: { name: string; domain: string | null } | null;
  /** A contact's own address, or that of a deal's contact. */
  email: string | null;
};

export type Reading = {
  mapping: string[];
  questions: ImportQuestion[];
  /** `optedOut` is given even for a refused row: an opt-out counts whatever else is wrong. */
  read(row: SourceRow): { optedOut: string | null } & ({ record: Incoming } | { problem: string });
};

const NO_VALUE = /^(?:n\/a|#n\/a|null|-+|\(no value\))$/i;

function chooseMapping(
  { entity, mapping }: ImportOptions,
  header: string[],
  fields: FieldDefinition[],
): string[] {
  if (mapping === undefined) return mapColumns(entity, header, fields);
  const targets = mapping.split(',');
  const allowed = ['', ...Object.keys(importTargets[entity]), ...fields.map(({ key }) => `custom.${key}`)];
  const unknown = targets.find((target) => !allowed.includes(target));
  if (unknown) throw invalid({ mapping: `A ${entity} has no field ${unknown}` });
  return header.map((_, column) => targets[column] ?? '');
}

export function planReading(
  options: ImportOptions,
  { header, rows }: Table,
  fields: FieldDefinition[],
): Reading {
  const { entity } = options;
  const mapping = chooseMapping(options, header, fields);
  const columnsOf = Map.groupBy(mapping.keys(), (column) => mapping[column]);
  const cellFor = ({ cells }: SourceRow, target: string): string =>
    columnsOf
      .get(target)
      ?.map((column) => cells[column] ?? '')
      .find((cell) => cell && !NO_VALUE.test(cell)) ?? '';
  const questions: ImportQuestion[] = [];

  function readerFor<Way>(
    target: string,
    option: ImportQuestion['option'],
    ways: [Way, Way],
    read: (cell: string, way: Way) => unknown,
    choices: string,
  ) {
    const given = options[option] as Way | undefined;
    const settled = given
      ? { way: given }
      : settleReading(
          rows.map((row) => cellFor(row, target)),
          ways,
          read,
        );
    if ('way' in settled) return (cell: string) => read(cell, settled.way);
    const row = rows.find((candidate) => cellFor(candidate, target) === settled.doubt)?.number;
    questions.push({
      option,
      message: `“${settled.doubt}” in row ${row} of ${header[mapping.indexOf(target)]} is ambiguous: ${choices}`,
    });
    return () => null;
  }
  const numbers = (target: string) =>
    readerFor(target, 'decimalMark', ['.', ','], readNumber, 'is the decimal mark a point or a comma?');
  const readers = {
    text: () => (cell: string) => cell,
    checkbox: () => readYesNo,
    select:
      (_: string, { options: choices }: FieldDefinition) =>
      (cell: string) =>
        choices?.find((choice) => foldName(choice) === foldName(cell)),
    number: numbers,
    date: (target: string) =>
      readerFor(target, 'dateOrder', ['dmy', 'mdy'], readDate, 'is the date order dmy or mdy?'),
  };
  const readAmount = numbers('amount');
  const customs = fields
    .filter(({ key }) => columnsOf.has(`custom.${key}`))
    .map((field) => ({ key: field.key, read: readers[field.type](`custom.${field.key}`, field) }));

  const read: Reading['read'] = (row) => {
    const get = (target: string): string => cellFor(row, target).replace(/\s+/g, ' ');
    // One cell may hold several addresses, or a name with the address beside it.
    const email =
      get('email')
        .split(/[\s,;<>()]+|mailto:/)
        .find((word) => word.includes('@'))
        ?.toLowerCase() ?? (entity === 'contact' ? get('email') : '');
    const flags = (columnsOf.get('optOut') ?? []).map((column) => row.cells[column] ?? '');
    const optedOut =
      flags.some((cell) => cell && !NO_VALUE.test(cell) && readYesNo(cell) !== false) && email.includes('@')
        ? email
        : null;
    const refuse = (problem: string) => ({ optedOut, problem });
    if (row.cells.slice(header.length).some(Boolean))
      return refuse('It has more cells than the header. A comma in a value needs quotation marks');

    const parts = [get('firstName'), get('middleName'), get('lastName')].filter(Boolean).join(' ');
    // In German exports, "Name" beside a first name is the last name.
    const fullName =
      get('name') && get('firstName') && !get('lastName') && !get('name').includes(get('firstName'))
        ? `${parts} ${get('name')}`
        : get('name') || parts;
    const name = fullName || { contact: email, company: get('domain'), deal: '' }[entity];
    if (!name)
      return refuse(entity === 'contact' ? 'It has neither a name nor an email address' : 'It has no name');

    const own = {
      contact: () => ({
        email,
        phone: get('phone').split(' ::: ')[0],
        title: get('title'),
        timeZone: get('timeZone'),
      }),
      company: () => ({ domain: get('domain') }),
      deal: () => ({
        amount: get('amount') && (readAmount(get('amount')) ?? get('amount')),
        currency: get('currency'),
        stage: get('stage'),
      }),
    }[entity]();
    const custom = customs.flatMap(({ key, read: readCell }) => {
      const cell = cellFor(row, `custom.${key}`);
      return cell ? [[key, readCell(cell) ?? cell]] : [];
    });
    // An empty cell clears nothing.
    const given = Object.entries(own).filter(([, value]) => value !== '');
    const { data, error } = RecordValues.safeParse({
      ...Object.fromEntries(given),
      name,
      custom: Object.fromEntries(custom),
    });
    const problems = data
      ? Object.entries(checkRecordValues(entity, data, fields, 'update'))
      : error.issues.map(({ path, message }) => [path.join('.'), message]);
    if (!data || problems.length > 0)
      return refuse(
        problems
          .map(([path = '', message]) => `${header[mapping.indexOf(path)] ?? path}: ${message}`)
          .join('; '),
      );

    const companyName = get('company').slice(0, 200).toWellFormed();
    const company = companyName
      ? { name: companyName, domain: (get('domain') && Domain.safeParse(get('domain')).data) || null }
      : null;
    return {
      optedOut,
      record: { values: { ...data, name }, isUnnamed: !fullName, company, email: email || null },
    };
  };

  return { mapping, questions, read };
}
