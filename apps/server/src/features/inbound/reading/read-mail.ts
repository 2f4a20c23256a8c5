import { hash } from 'node:crypto';
import { Id, type InboundKind } from '@approval/domain';
import { compile } from 'html-to-text';
import PostalMime, { type Address, type Email } from 'postal-mime';
import { DRAFT_HEADER } from '#features/transports';
import { refusal } from '#platform/http/errors.ts';
import { newId } from '#platform/ids.ts';
import { readBounce } from './bounce.ts';
import { type Clues, classify } from './classify.ts';
import { isOptOut } from './opt-out.ts';
import { splitReply } from './quotes.ts';

/** Markup past this is inline pictures or deep history; converting it would hold up every other request. */
const MAX_HTML_CHARACTERS = 1_000_000;
const MAX_TEXT_CHARACTERS = 1_000_000;
const MAX_IDS = 100;
const MAX_ID_CHARACTERS = 500;

export type InboundMail = {
  kind: InboundKind;
  optOut: boolean;
  from: string;
  to: string[];
  subject: string;
  text: string;
  quoted: string;
  attachments: string[];
  messageId: string;
  /** The Message-IDs that it answers or reports on, nearest first. */
  references: string[];
  /** Set on a copy of an email that we sent. */
  draftId: string | null;
  /** Whom a bounce or complaint is about. */
  recipient: string | null;
  deadAddress: boolean;
};

export type PlainMail = {
  from: string;
  subject: string;
  text: string;
  messageId?: string;
  inReplyTo?: string;
};

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100, maxInputLength: MAX_HTML_CHARACTERS },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, ignoreHref: true } },
    { selector: 'div[name=quote]', format: 'blockquote' },
    { selector: 'div.yahoo_quoted', format: 'blockquote' },
    { selector: 'tr', format: 'block' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

const storable = (text: string): string => text.replaceAll('\0', '').toWellFormed();

function addressesOf(list: (Address | undefined)[]): string[] {
  return list
    .flatMap((entry) => entry?.group ?? entry ?? [])
    .map(({ address, name }) =>
      storable(address || name || '')
        .toLowerCase()
        .slice(0, 320),
    );
}

/** Always in angle brackets, which some programs leave out. */
function idsIn(text = ''): string[] {
  const ids = storable(text).match(/[^\s<>,]+/g) ?? [];
  return ids
    .filter((id) => id.length < MAX_ID_CHARACTERS)
    .slice(-MAX_IDS)
    .map((id) => `<${id}>`);
}

type Parts = Pick<
  Email,
  'headers' | 'from' | 'to' | 'cc' | 'subject' | 'messageId' | 'inReplyTo' | 'references' | 'attachments'
>;

function understand(email: Parts, body: string, digest: string): InboundMail {
  const partText = (type: RegExp): Clues['report'] => {
    const part = email.attachments.find(({ mimeType }) => type.test(mimeType));
    return part
      ? {
          type: part.mimeType,
          text: storable(Buffer.from(part.content as ArrayBuffer).toString('utf8', 0, 50_000)),
        }
      : null;
  };
  const [from = ''] = addressesOf([email.from]);
  const to = addressesOf([...(email.to ?? []), ...(email.cc ?? [])]).slice(0, MAX_IDS);
  const subject = storable(email.subject ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, 1000);
  const whole = storable(body);
  const reply = splitReply(whole.slice(0, MAX_TEXT_CHARACTERS));
  const clues: Clues = {
    header: (name) => email.headers.find(({ key }) => key === name)?.value ?? '',
    from,
    subject,
    text: reply.text,
    report: partText(/^message\/(?:global-)?(?:delivery-status|feedback-report|disposition-notification)$/),
  };
  const kind = classify(clues);
  const isReport = kind !== 'reply' && kind !== 'auto_reply';
  const returned = isReport
    ? `${partText(/rfc822|^message\/global(?:-headers)?$/)?.text ?? ''}\n${whole.slice(0, 100_000)}`
    : '';
  const returnedIds = [...returned.matchAll(/^[> ]{0,4}message-id:\s{0,5}(<[^>\s]{1,400}>)/gim)].flatMap(
    ([, id]) => id ?? [],
  );
  const bounce = isReport && kind !== 'complaint' ? readBounce({ ...clues, text: whole }, to[0] ?? '') : null;
  const complainant = clues.header('x-apple-unsubscribe')
    ? from
    : /^original-rcpt-to:\s*<?([^\s<>]{3,254})/im.exec(clues.report?.text ?? '')?.[1]?.toLowerCase();

  return {
    kind,
    optOut: kind === 'complaint' || (kind === 'reply' && isOptOut(subject, reply.text)),
    from,
    to,
    subject,
    text: reply.text,
    quoted: reply.quoted + whole.slice(MAX_TEXT_CHARACTERS),
    attachments: email.attachments
      .flatMap(({ filename, related }) => (filename && !related ? storable(filename).slice(0, 255) : []))
      .slice(0, MAX_IDS),
    messageId: idsIn(email.messageId)[0] ?? `<${digest}@digest.invalid>`,
    references: [
      ...new Set([
        ...returnedIds.slice(0, 5),
        ...idsIn(email.inReplyTo),
        ...idsIn(email.references).reverse(),
      ]),
    ],
    draftId: Id.safeParse(clues.header(DRAFT_HEADER)).data ?? null,
    recipient: bounce?.recipient ?? complainant ?? null,
    deadAddress: kind === 'bounce' && Boolean(bounce?.deadAddress),
  };
}

export async function readRawMail(raw: Uint8Array): Promise<InboundMail> {
  const email = await PostalMime.parse(raw, { forceRfc822Attachments: true, maxNestingDepth: 50 }).catch(
    (error) => {
      throw refusal('BAD_REQUEST', `The message is malformed: ${error.message}`);
    },
  );
  if (
    !email.headers.some(({ key }) => ['from', 'to', 'subject', 'message-id', 'content-type'].includes(key))
  ) {
    throw refusal('BAD_REQUEST', 'The message is malformed: it has no From, To or Subject header');
  }
  return understand(
    email,
    email.text?.trim() ? email.text : htmlToText(email.html ?? ''),
    hash('sha256', raw),
  );
}

export function readPlainMail({ from, subject, text, messageId, inReplyTo }: PlainMail): InboundMail {
  const address = /<([^<>]*)>\s*$/.exec(from)?.[1] ?? from.trim();
  const parts = { headers: [], attachments: [], from: { name: '', address }, subject, messageId, inReplyTo };
  // With no id and no date, a second "Yes" cannot be told from a repeat, and must still stop an email.
  return understand(parts, text, newId());
}
