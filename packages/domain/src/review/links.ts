import { flag, LINK, MAX_FLAGS_PER_CODE, quote, spanOf } from './finding.ts';
import type { Flag } from './flag.ts';

const LABELLED = /\[([^[\]\n]{1,200})\]\(<?([^\s()<>]{1,2000})/g;
const DOMAIN = /^(?:https?:\/\/)?(?:[a-z0-9-]{1,63}\.){1,6}[a-z]{2,24}(?:\/\S*)?$/i;
const BARE_LINK =
  /(?:^|[\s(])((?:[a-z0-9-]{1,63}\.){1,4}(?:com|net|org|io|ly|co|ai|app|dev|me)\/[^\s<>()[\]"]+)/gi;

function plain(link: string): string {
  let end = link.length;
  while (end > 0 && '.,;:!?/*_'.includes(link.charAt(end - 1))) end--;
  return link
    .slice(0, end)
    .toLowerCase()
    .replace(/^(?:https?:\/\/|mailto:)?(?:www\.)?/, '');
}

const hostOf = (link: string): string => plain(link).split(/[/?#]/, 1)[0] ?? '';

export function findUnknownLinks(body: string, sourceTexts: string[]): Flag[] {
  if (!/\/|www\.|\]\(/i.test(body)) return [];
  const known = new Set(
    sourceTexts.flatMap((text) =>
      text
        .split(/[\s<>()[\]"]+/)
        .filter((word) => word.includes('.'))
        .map(plain),
    ),
  );
  // A site's front page is as well known as any page on it.
  for (const link of [...known]) known.add(hostOf(link));

  const flags = new Map<number, Flag>();
  const raise = (start: number, text: string, message: string): void => {
    if (!flags.has(start)) flags.set(start, flag('unknown_link', spanOf('body', start, text), message));
  };
  for (const { 0: whole, 1: label = '', 2: target = '', index } of body.matchAll(LABELLED)) {
    if (flags.size === MAX_FLAGS_PER_CODE) break;
    if (DOMAIN.test(label) && hostOf(label) !== hostOf(target)) {
      raise(
        index + whole.length - target.length,
        target,
        `This link shows ${quote(label)} but leads to ${quote(hostOf(target))}.`,
      );
    }
  }
  for (const pattern of [LINK, BARE_LINK]) {
    for (const { 0: whole, 1: link = whole, index } of body.matchAll(pattern)) {
      if (flags.size === MAX_FLAGS_PER_CODE) break;
      if (!known.has(plain(link)))
        raise(
          index + whole.length - link.length,
          link,
          `The link ${quote(plain(link))} is in none of the sources.`,
        );
    }
  }
  return [...flags.values()];
}
