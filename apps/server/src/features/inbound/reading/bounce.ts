import type { Clues } from './classify.ts';

const ADDRESS = /[\w.+=-]{1,64}@[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63}){1,8}/gi;
const RETURNED_MESSAGE =
  /^(?:-+ ?(?:original message|this is a copy|below this line|the header of)|original message headers:|received: |return-path: )/im;

const UNKNOWN_USER =
  /(?:user|recipient|mailbox|address|account)(?: name)? (?:is |was )?(?:unknown|not (?:found|known)|invalid)|(?:unknown|invalid|no such) (?:local |e-?mail )?(?:user|recipient|mailbox|address|account|person)|(?:does ?n[o'’]t|no longer) exists?|(?:wasn['’]t|couldn['’]t be|could not be) found|RecipientNotFound|RecipNotFound|doesn['’]t have a \S+ account|not a valid (?:mailbox|user|recipient)|no mailbox here|mailbox unavailable|host (?:unknown|not found)|domain (?:name )?not found|NXDOMAIN|5\.1\.0 address rejected|5\.4\.1 .{0,80}recipient address rejected|unrouteable/i;
/** The address may be fine, whatever else the notice says. */
const OTHER_CAUSE =
  /over ?quota|quota exceeded|mailbox (?:is )?full|out of storage|\bspam\b|blocked|block ?list|black ?list|reputation|\b(?:dmarc|spf|dkim)\b|policy|not authori[sz]ed|authenticat|permission|too (?:large|big)|sender address|hop count|timed out|expired/i;

export function readBounce(
  { header, from, text, report }: Clues,
  to: string,
): { recipient: string | null; deadAddress: boolean } {
  const field = (name: string): string =>
    new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'im').exec(report?.text ?? '')?.[1] ?? '';
  const notice = (text.slice(0, 8000).split(RETURNED_MESSAGE, 1)[0] ?? '').replace(/\s+/g, ' ');
  const candidates = [
    field('original-recipient'),
    field('final-recipient'),
    header('x-failed-recipients'),
    notice,
  ]
    .join(' ')
    .toLowerCase()
    .match(ADDRESS);
  const recipient =
    candidates?.find(
      (address) => ![from, to].includes(address) && !/^(?:postmaster|mailer-daemon)@/.test(address),
    ) ??
    candidates?.[0] ??
    null;

  // The receiving server's own words count for more than the sending side's advice around them.
  const diagnosis =
    field('diagnostic-code').replace(/\s+/g, ' ') || (/\b5\d\d[ -].{0,300}/.exec(notice)?.[0] ?? '');
  const statuses = `${diagnosis} ${field('status')}`.match(/(?<![\d.])[45]\.\d\.\d{1,3}(?![.\d]*\d)/g) ?? [];
  const status = statuses.find((code) => !code.endsWith('.0.0') && code !== '5.1.0') ?? '';
  const words = /[a-z]{4}.* .* /i.test(diagnosis) ? diagnosis : notice.slice(0, 700);
  const isRuledOut =
    /^4|^5\.[2367]\.[1-9]|^5\.1\.[78]$/.test(status) || OTHER_CAUSE.test(words) || /null mx/i.test(words);
  return {
    recipient,
    deadAddress: !isRuledOut && (/^5\.1\.(?:1|2|3|6|10)$/.test(status) || UNKNOWN_USER.test(words)),
  };
}
