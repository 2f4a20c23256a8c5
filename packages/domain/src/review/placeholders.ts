import { flag, MAX_FLAGS_PER_CODE, quote, spanOf, withoutLinks } from './finding.ts';
import type { Flag, Span } from './flag.ts';

const FIELD_WORD =
  /name|compan|firm|insert|enter|\badd\b|your|their|\bour\b|title|role|position|industry|sector|city|location|date|time|\bday|link|url|phone|email|number|amount|product|service|solution|topic|pain|value|benefit|metric|result|prospect|recipient|sender|contact|customer|client|competitor|mention|specific|personali|signature|placeholder|account|event|department|goal|nom\b|nombre|empresa|^x+%?$|^tbd$|^todo|^[\s.…_]*$/i;

/** Merge syntax that no finished sentence contains. */
const MERGE_TAG = new RegExp(
  [
    /\{\{[^{}\n]{0,80}\}\}?/,
    /\{%[^{}\n]{0,80}%\}/,
    /[$#]?\{[!a-zA-Z_][\w .|:'-]{0,60}\}/,
    /\*\|[\w:]{1,40}\|\*/,
    /%%?[a-zA-Z][\w.]{1,40}%%?/,
    /<[<%][^<>\n]{1,60}[>%]>/,
    /\[\[[^[\]\n]{1,60}\]\]/,
    /\[object Object\]/,
    /\$(?:first|last|full|company|contact|sender|lead|name)[\w.]{0,30}/,
    /\b(?:FIRST|LAST|FULL|COMPANY|CONTACT|PROSPECT|SENDER|YOUR|INSERT)_?(?:NAME|COMPANY|TITLE|HERE|LINK)\b/,
    /\b(?:first|last|company)_name\b|\b[fF]irstName\b|\b[FL]NAME\b|\bNaN\b|\b[Ll]orem ipsum\b|\bTODO\b|\bX{3,6}\b|\bXX?%|\$XX?\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/** Brackets are ordinary punctuation too, so these count only when they name a field. */
const BRACKETED =
  /\[([^[\]\n]{0,80})\](?![([:])|<([a-zA-Z][\w -]{2,50})>|«(\w{2,40})»|\(((?:insert|add|enter) [^()\n]{1,60})\)/gi;

/** What is left where a value was missing. */
const GAP =
  /^(?:hi|hello|hey|dear|hallo|hola) {1,3}[,!]|^dear[,!]|\b(?:at|for|with|about|from|to) {1,3}[,.?!](?=\s|$)|[^\s_] _{3,40}(?![\w])|\b(?:hi|hello|hey|dear|at|for|with|from|about|to|of|saw) (?:undefined|null)(?=[,.!?'’]|\s*$| (?:is|has|was|and|just|recently)\b)|\b(?:hi|hello|hey|dear) (?:none|n\/a|name|first name)[,!]/gim;

export function findPlaceholders(field: Span['field'], written: string): Flag[] {
  const text = withoutLinks(written);
  const flags: Flag[] = [];
  for (const pattern of [MERGE_TAG, BRACKETED, GAP]) {
    for (const { 0: found, index, ...groups } of text.matchAll(pattern)) {
      if (flags.length === MAX_FLAGS_PER_CODE) return flags;
      const inner = groups[1] ?? groups[2] ?? groups[3] ?? groups[4];
      const isBlank = inner === undefined || (FIELD_WORD.test(inner) && !/^\[[ x]\]$/.test(found));
      const overlaps = flags.some(
        ({ span }) => span && index < span.end && index + found.length > span.start,
      );
      if (isBlank && !overlaps)
        flags.push(flag('placeholder', spanOf(field, index, found), `${quote(found)} is not filled in.`));
    }
  }
  return flags;
}
