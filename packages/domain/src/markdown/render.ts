import { escapeUTF8 } from 'entities/escape';
import { type Block, parseMarkdown, type Run } from './parse.ts';

export function textToHtml(text: string): string {
  return escapeUTF8(text).replaceAll('&apos;', '&#39;').replaceAll('\n', '<br>');
}

function runToHtml({ text, bold, italic, strike, code, href }: Run): string {
  const tags = [bold && 'strong', italic && 'em', strike && 's', code && 'code'].filter(Boolean);
  const html = tags.reduce<string>((inner, tag) => `<${tag}>${inner}</${tag}>`, textToHtml(text));
  return href ? `<a href="${textToHtml(href)}">${html}</a>` : html;
}

function blockToHtml({ kind, marker, depth, runs }: Block): string {
  const html = runs.map(runToHtml).join('');
  if (kind === 'heading') return `<p><strong>${html}</strong></p>`;
  if (kind === 'quote') return `<blockquote>${html}</blockquote>`;
  return depth === 0
    ? `<p>${html}</p>`
    : `<p style="margin:4px 0 4px ${depth * 16}px">${marker ?? ''} ${html}</p>`;
}

export function markdownToHtml(markdown: string): string {
  return parseMarkdown(markdown).map(blockToHtml).join('\n');
}

function runsToText(runs: Run[]): string {
  return runs
    .map(({ text, href }, index) => {
      const endsLink = href && runs[index + 1]?.href !== href;
      return endsLink && !href.endsWith(text) ? `${text} (${href})` : text;
    })
    .join('');
}

export function markdownToText(markdown: string): string {
  return parseMarkdown(markdown)
    .map(({ kind, marker, depth, runs }, index, blocks) => {
      const gap = kind === 'item' && blocks[index - 1]?.kind === 'item' ? '\n' : '\n\n';
      const text = runsToText(runs);
      const lead = `${'  '.repeat(Math.max(0, depth - 1))}${marker ? `${marker} ` : ''}`;
      return `${index ? gap : ''}${kind === 'quote' ? text.replace(/^/gm, '> ') : lead + text}`;
    })
    .join('');
}
