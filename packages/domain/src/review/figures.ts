import { wordSet } from './finding.ts';

export type Figure = { start: number; text: string; values: string[]; isSpelled: boolean };

const units =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const tens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const scales: Record<string, number> = {
  hundred: 100,
  k: 1e3,
  thousand: 1e3,
  m: 1e6,
  mm: 1e6,
  mn: 1e6,
  mio: 1e6,
  million: 1e6,
  millionen: 1e6,
  millions: 1e6,
  millones: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
};

const FIGURE = new RegExp(
  `(?:[$€£]|\\b)(?:(\\d{1,15}(?:[.,]\\d{1,3}){0,4})|(${tens.join('|')})(?:[- ](${units.slice(1, 10).join('|')}))?\\b|(${units.slice(2).join('|')})\\b)` +
    `(?: ?(${Object.keys(scales).join('|')})\\b)?( ?(?:%|percent\\b|per cent\\b))?`,
  'gi',
);

/** "1,200" and "1.200" may each be either, so both readings count. */
function readings(digits: string): number[] {
  return [Number(digits.replaceAll(',', '')), Number(digits.replaceAll('.', '').replace(',', '.'))].filter(
    (value, index) =>
      Number.isFinite(value) && (index === 0 ? !/,\d{1,2}$/.test(digits) : !/\.\d{1,2}$/.test(digits)),
  );
}

/** Each figure with its values in one spelling, so that "$12M" equals "$12 million" and "twelve million". */
export function* findFigures(text: string): Generator<Figure> {
  for (const match of text.matchAll(FIGURE)) {
    const [, digits, ten, unit, small, scale = '', percent] = match.map((part) => part?.toLowerCase());
    const spelled = (ten ? 20 + tens.indexOf(ten) * 10 : 0) + Math.max(0, units.indexOf(unit ?? small ?? ''));
    const values = (digits ? readings(digits) : [spelled]).map(
      (value) => `${Math.round(value * (scales[scale] ?? 1) * 1000)}${percent ? '%' : ''}`,
    );
    yield { start: match.index, text: match[0], values, isSpelled: !digits };
  }
}

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\b';
const DAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day|tomorrow|today';
const TIME_AFTER = new RegExp(
  `^(?: ?(?:-|–|to|or|and) ?\\w{1,7})?(?:[ -]?(?:am|pm|a\\.m|p\\.m|o['’]clock|min(?:ute[ns]?|utos|s)?|uhr|h)\\b|:\\d|/\\d|(?:st|nd|rd|th)\\b|\\.? ${MONTH})`,
  'i',
);
const TIME_BEFORE = new RegExp(
  `(?:\\b${MONTH}\\.? |\\d[:/]|\\b(?:${DAY})(?: at| around| after| before|,)? (?:\\d{1,2}(?:-|–| or | to ))?)$`,
  'i',
);
const SCHEDULING = /\b(?:next|in|within|for|last|past|another|or|to) (?:the (?:next|coming) )?$/i;
const chatNouns = wordSet(
  'thoughts ideas things questions ways options reasons steps points times slots examples lines sentences words quick short small simple of us or',
);

/** Times, dates, meeting lengths, list numbers and phone numbers say nothing about the prospect. */
export function isClaim(body: string, { start, text, isSpelled }: Figure, year: number): boolean {
  if (/^[$€£]|%|cent/.test(text)) return true;
  const before = body.slice(Math.max(0, start - 30), start);
  const after = body.slice(start + text.length, start + text.length + 30);
  const nextWord = /^[ -]([a-z]+)/i.exec(after)?.[1]?.toLowerCase() ?? '';
  if (TIME_AFTER.test(after) || TIME_BEFORE.test(before) || chatNouns.has(nextWord)) return false;
  if (/^(?:days?|weeks?|hours?)$/.test(nextWord) && SCHEDULING.test(before)) return false;
  if (/(?:^|\n) *\(?$/.test(before) && /^[.)] /.test(after)) return false;
  if (/^[\d ()+.-]{9,}/.test(text + after) || /[+(]$|\d[ )-]{1,2}$/.test(before)) return false;
  if (Math.abs(Number(text) - year) <= 1) return false;
  return isSpelled
    ? nextWord !== '' && !/^two$/i.test(text)
    : !(/\bat $/i.test(before) && /^[?.,]| (?:works?|on)\b/.test(after));
}
