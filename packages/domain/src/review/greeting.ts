import { foldName } from '../crm/index.ts';
import { flag, quote, spanOf, wordSet } from './finding.ts';
import type { Flag } from './flag.ts';
import { isFormOf, isGivenName } from './nicknames.ts';

export type Addressee = { contactName: string; companyName: string | null };

const OPENING_CHARACTERS = 400;

const GREETING =
  /^[*_ ]{0,4}(?:(?:hi|hello|hey|hiya|dear|greetings|(?:good )?(?:morning|afternoon|evening)|thanks|thank you|hallo|liebe[r]?|sehr geehrte[r]?|guten (?:tag|morgen)|bonjour|salut|ch[eè]re?|hola|estimad[oa]|buenos d[ií]as|ciao|ol[aá])(?: again| there)?(?:,? +))([^\n,!:;?—–]{1,80})/im;
const LOWER_CASE = /^(?:hi|hello|hey|dear) ([a-z]{2,20})(?=[,!]? *\n)/;
const NAME_FIRST = /^([A-Z][a-z]{1,20})(?=, | [—–-] )/;
const BARE_NAME = /^([A-ZÀ-Þ][a-zß-ÿ]{1,20})(?:,| [—–-])(?: *\n)/;

const titles = wordSet(
  'mr mrs ms miss mx dr doctor prof professor sir madam dame herr frau m mme madame monsieur sr sra senor senora don dona san jr',
);
const nobody = wordSet(`
  there all guys you mate gang people team everyone everybody folks friend friends colleague colleagues both again hi hello hey greetings thanks
  sirs hiring manager customer partner owner founder sales i we morning afternoon evening damen herren zusammen equipo
  hallo bonjour hola ciao sure yes great perfect understood absolutely apologies sorry congratulations congrats`);

function wordsOf(text: string): string[] {
  return foldName(text)
    .split(/[^\p{L}]+/u)
    .filter(Boolean);
}

/** Where the greeting's names stand, so that they are not taken for claims too. */
export function findGreeting(body: string): { start: number; names: string } | null {
  const opening = body.slice(0, OPENING_CHARACTERS);
  const casual = LOWER_CASE.exec(opening)?.[1];
  if (casual) return { start: opening.indexOf(' ') + 1, names: casual };
  // Any word can open a sentence before a comma, so only a name that we know counts.
  const first = NAME_FIRST.exec(opening)?.[1];
  if (first && isGivenName(first.toLowerCase())) return { start: 0, names: first };
  const match = BARE_NAME.exec(opening) ?? GREETING.exec(opening);
  if (!match?.[1]) return null;
  // A name is capitalised; the sentence may run on after it.
  const names =
    /^(?:(?:[*_]*\p{Lu}[\p{L}'’*_-]*|and|und|et|y|&|van|von|de|der|da|di|la)(?: +|$|(?=[.,]))|(?<=\b(?:Mrs?|Ms|Mx|Dr|Prof|Sra?|\p{Lu}))\. *)+/u.exec(
      match[1],
    )?.[0];
  const isOpening = match.index === 0 || !/^[*_ ]*thank/i.test(match[0]);
  return names && isOpening
    ? { start: match.index + match[0].lastIndexOf(match[1]), names: names.trimEnd() }
    : null;
}

export function findWrongName(body: string, { contactName, companyName }: Addressee): Flag[] {
  const greeting = findGreeting(body);
  // Without a name in Latin letters there is nothing to compare with.
  if (!greeting || contactName.includes('@') || !/[a-z]/.test(foldName(contactName))) return [];
  const own = wordsOf(contactName);
  const initials = own.map(([letter]) => letter).join('');
  const company = wordsOf(companyName ?? '');
  const isRight = (word: string): boolean =>
    word.length === 1 ||
    nobody.has(word) ||
    company.includes(word) ||
    initials.startsWith(word) ||
    own.some(
      (name) => isFormOf(word, name) || name.replace(/([aou])e/g, '$1') === word.replace(/([aou])e/g, '$1'),
    );

  const people = greeting.names
    .split(/ (?:and|und|et|y|&)(?: |$)/)
    .map((person) => wordsOf(person).filter((word) => !titles.has(word)));
  // A contact known by one name may be greeted with a second.
  if (
    people.some(
      (words, index) =>
        (words.length > 0 || index === 0) &&
        (words.every(isRight) || (own.length === 1 && words.some(isRight))),
    )
  )
    return [];
  const span = spanOf('body', greeting.start, greeting.names);
  return [
    flag('wrong_name', span, `The greeting says ${quote(greeting.names)}, but this goes to ${contactName}.`),
  ];
}
