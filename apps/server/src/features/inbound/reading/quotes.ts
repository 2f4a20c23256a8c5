export type Reply = { text: string; quoted: string };

/** No mail program writes an attribution this long, and the bound keeps every pattern linear. */
const MAX_MARKER_LINE = 400;

const WROTE =
  /(?:wrote|writes|written|schrieb|a écrit|escribió|ha scritto|escreveu|schreef|skrev|kirjoitti|napisał|napsal|írta|написал|пишет|写道|寫道|のメッセージ|書きました|작성)/i;
const DIVIDER =
  /^[-_=* ]{2,40}(?:original message|reply message|forwarded message|ursprüngliche nachricht|original-?nachricht|message d'origine|mensaje original|messaggio originale|oorspronkelijk bericht|oprindelig meddelelse|исходное сообщение|原始邮件)[-_=* ]{0,40}$|^begin forwarded message:$/i;
const FROM = /^[* ]{0,3}(?:from|von|de|da|van|fra|från|od|от|发件人|差出人|보낸 ?사람)[* ]{0,2}[:：]/i;
const HEADER =
  /^[* ]{0,3}(?:from|von|de|sent|date|to|cc|subject|gesendet|datum|an|betreff|envoyé|à|objet|enviado(?: el)?|fecha|para|asunto|inviato|a|oggetto|verzonden|aan|onderwerp|sendt|dato|til|emne|skickat|till|ämne|отправлено|кому|тема|发送时间|收件人|主题|送信日時|宛先|件名)[* ]{0,2}[:：]/i;
const RULE = /^[-_=]{5,}$/;

const isQuoted = (line = ''): boolean => line.startsWith('>');

/** How many lines from `at` say "On Tuesday, Sam wrote:", which may wrap; 0 if they don't. */
function attributionLength(lines: string[], at: number): number {
  const first = lines[at] ?? '';
  if (!/^(?:[-_ ]{0,12}(?:on|am|le|el|il|op|den|em|dne|w dniu)\b|.{0,40}\d)|[:：]$/i.test(first)) return 0;
  let joined = '';
  for (let length = 1; length <= 3; length++) {
    const line = lines[at + length - 1];
    if (!line || isQuoted(line) || line.length > MAX_MARKER_LINE) return 0;
    // A finished sentence is the person's own, whatever follows it.
    if (length > 1 && /(?<![ap]\.m)[.!?]$/.test(joined)) return 0;
    joined += ` ${line}`;
    if (!/[:：][-_ ]{0,12}$|-{3}$/.test(line)) continue;
    if (length > 1 && attributionLength(lines, at + 1) > 0 && !/\d:\d\d|\d{4}/.test(first)) return 0;
    const isDated = /\d{4}|\d[:.]\d\d|\d\/\d/.test(joined);
    const namesAddress = /@\S{1,100}\s?>[^<>]{0,25}$/.test(joined);
    const beforeQuote = isQuoted(lines[at + length] || lines[at + length + 1]);
    return (WROTE.test(joined) ? isDated || namesAddress || beforeQuote : isDated && namesAddress)
      ? length
      : 0;
  }
  return 0;
}

function startsHeaderBlock(lines: string[], at: number): boolean {
  const block = lines
    .slice(at, at + 9)
    .filter(Boolean)
    .slice(0, 5);
  const headers = block.filter((line) => HEADER.test(line));
  return HEADER.test(lines[at] ?? '') && headers.length >= 3 && block.some((line) => FROM.test(line));
}

/** Parts what a person wrote from the history they quoted, in one pass. Answers between or below quotes are kept. */
export function splitReply(body: string): Reply {
  const original = body.split(/\r\n?|\n/);
  const lines = original.map((line) => line.trim());
  const text: string[] = [];
  const quoted: string[] = [];

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] ?? '';
    const isCandidate = line !== '' && line.length <= MAX_MARKER_LINE && !isQuoted(line);
    const attribution = isCandidate ? attributionLength(lines, at) : 0;
    let next = at + attribution;
    while (attribution && lines[next] === '') next++;

    if (attribution && isQuoted(lines[next])) {
      quoted.push(original.slice(at, next).join('\n'));
      at = next - 1;
    } else if (attribution || (isCandidate && (DIVIDER.test(line) || startsHeaderBlock(lines, at)))) {
      // Unmarked history runs to the end.
      while (text.length > 0 && (text.at(-1) === '' || RULE.test(text.at(-1)?.trim() ?? ''))) text.pop();
      quoted.push(original.slice(at).join('\n'));
      break;
    } else if (isQuoted(line)) {
      quoted.push(original[at] ?? '');
    } else if (line !== '' || text.at(-1) !== '') {
      text.push(original[at]?.trimEnd() ?? '');
    }
  }
  return { text: text.join('\n').trim(), quoted: quoted.join('\n').trim() };
}
