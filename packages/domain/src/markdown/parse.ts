import { decodeHTMLStrict } from 'entities/decode';
import { Lexer, type MarkedToken, type Token } from 'marked';

export type Run = { text: string; bold?: true; italic?: true; strike?: true; code?: true; href?: string };

export type Block = {
  kind: 'paragraph' | 'heading' | 'quote' | 'item';
  /** An item's bullet or number. */
  marker?: string;
  depth: number;
  runs: Run[];
};

/** marked takes quadratic time and deep recursion on piles of marks. No email has this many, so it stays plain. */
const MAX_MARKS = 600;
const SAFE_LINK = /^(?:https?:\/\/|mailto:|tel:)/i;

function toRuns(tokens: Token[], style: Omit<Run, 'text'>): Run[] {
  return (tokens as MarkedToken[]).flatMap((token): Run[] => {
    switch (token.type) {
      case 'strong':
        return toRuns(token.tokens, { ...style, bold: true });
      case 'em':
        return toRuns(token.tokens, { ...style, italic: true });
      case 'del':
        // "~5 to ~8" means about, not struck out.
        return token.raw.startsWith('~~')
          ? toRuns(token.tokens, { ...style, strike: true })
          : [{ ...style, text: token.raw }];
      case 'link':
        return SAFE_LINK.test(token.href)
          ? toRuns(token.tokens, { ...style, href: token.href })
          : [{ ...style, text: token.raw }];
      case 'codespan':
        return [{ ...style, code: true, text: token.text }];
      case 'br':
        return [{ text: '\n' }];
      case 'escape':
        return [{ ...style, text: token.text }];
      case 'text':
        return token.tokens ? toRuns(token.tokens, style) : [{ ...style, text: decodeHTMLStrict(token.raw) }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

function toBlocks(tokens: Token[], kind: Block['kind'], depth: number): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
        return [];
      case 'heading':
        return [{ kind: 'heading', depth, runs: toRuns(token.tokens, {}) }];
      case 'paragraph':
      case 'text':
        return [{ kind, depth, runs: toRuns(token.tokens ?? [token], {}) }];
      case 'blockquote':
        return toBlocks(token.tokens, 'quote', depth);
      case 'code':
        return [{ kind, depth, runs: [{ code: true, text: token.text }] }];
      case 'list':
        return token.items.flatMap((item, index) => {
          const [first = { kind, depth, runs: [] }, ...rest] = toBlocks(item.tokens, 'paragraph', depth + 1);
          const marker = token.ordered ? `${Number(token.start) + index}.` : '•';
          return [{ ...first, kind: 'item', marker }, ...rest];
        });
      default:
        return [{ kind, depth, runs: [{ text: token.raw.trimEnd() }] }];
    }
  });
}

/** The one reading of a body, from which the preview and both parts of the email are made. HTML and images stay text. */
export function parseMarkdown(markdown: string): Block[] {
  const isTangled =
    (markdown.match(/[*_~[`>]|^ *[-+] |(?:[-+]|\d[.)]) (?=[-+\d])/gm)?.length ?? 0) > MAX_MARKS;
  if (isTangled) return [{ kind: 'paragraph', depth: 0, runs: [{ text: markdown }] }];
  return toBlocks(Lexer.lex(markdown, { gfm: true, breaks: true }), 'paragraph', 0);
}
