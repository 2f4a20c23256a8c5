import { MIMEType } from 'node:util';
import { decodeBuffer } from 'encoding-sniffer';
import { parseHTML } from 'linkedom';
import type { Download } from './download.ts';

/** Parsing slows down with nesting, and nesting cannot exceed the number of tags. */
const MAX_TAGS = 8000;
const MAX_EXCERPT = 1000;
const MAX_TITLE = 200;
const MAX_LINK = 300;
const MIN_PARAGRAPH = 50;
const NOT_PROSE =
  'script, style, noscript, template, svg, nav, footer, aside, form, dialog, [hidden], [aria-hidden="true"], [id*="cookie"]';

export type Page = {
  url: URL;
  title: string;
  /** Whole paragraphs or their start, word for word. Empty when the page has no prose. */
  excerpt: string;
  links: URL[];
};

export function parsePage({ url, bytes, contentType }: Download): Page {
  const type = new MIMEType(contentType);
  if (type.essence !== 'text/html') throw new Error(`${url.href} is not an HTML page.`);
  const html = decodeBuffer(bytes, {
    transportLayerEncodingLabel: type.params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
  });
  const { document } = parseHTML(html.split('<', MAX_TAGS).join('<'));

  const title = squeeze(document.querySelector('title')?.textContent);
  const description = squeeze(document.querySelector('meta[name="description"]')?.getAttribute('content'));
  const links = [...document.querySelectorAll('a[href]')]
    .flatMap((link) => URL.parse(link.getAttribute('href') ?? '', url.href) ?? [])
    .filter((link) => link.origin === url.origin && link.href.length <= MAX_LINK);

  for (const element of document.querySelectorAll(NOT_PROSE)) element.remove();
  for (const lineBreak of document.querySelectorAll('br')) lineBreak.replaceWith(' ');
  const paragraphs = [...(document.querySelector('main') ?? document).querySelectorAll('p')]
    .filter((paragraph) => !paragraph.querySelector('p'))
    .map((paragraph) => squeeze(paragraph.textContent))
    .filter((text) => text.length >= MIN_PARAGRAPH);

  return {
    url,
    title: shorten(title, MAX_TITLE) || url.hostname,
    excerpt: shorten(paragraphs.join('\n\n') || description, MAX_EXCERPT),
    links,
  };
}

function squeeze(text: string | null | undefined): string {
  return (text ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Cuts after a sentence, or failing that a word, so that no figure is cut into another. */
function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const start = text.slice(0, limit);
  const sentenceEnd = Math.max(start.lastIndexOf('. ') + 1, start.lastIndexOf('\n\n'));
  const end = [sentenceEnd, start.lastIndexOf(' ')].find((index) => index > 0);
  return start.slice(0, end).toWellFormed();
}
