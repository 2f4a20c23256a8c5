import type { InboundKind } from '@approval/domain';

export type Clues = {
  header(name: string): string;
  from: string;
  subject: string;
  /** What the sender wrote, without quoted history. */
  text: string;
  /** The machine-readable part of a report, if there is one. */
  report: { type: string; text: string } | null;
};

const DAEMON =
  /^(?:mailer-?daemon|mail-?daemon|postmaster|post_master|mail(?:er)?-?delivery|microsoftexchange[0-9a-f]*|mmdf|mailerdaemon)\b[^@]*(?:@|$)/i;
const FAILURE_SUBJECT =
  /^(?:undeliver|undelivered|non[- ]?deliver|delivery (?:status|fail|has failed|notification|report|error|problem)|mail (?:delivery|system error|failure|could not)|returned mail|failure notice|message (?:not delivered|delivery|undeliverable|blocked)|permanent delivery|unzustellbar|nicht zustellbar|non remis|no se puede entregar|non recapitabile|onbestelbaar|não é possível entregar|配信不能)/i;
const FAILURE_TEXT =
  /could ?n[o'’]t be delivered|(?:not|n['’]t) (?:been )?delivered|(?:unable|n['’]t able|not able|failed) to deliver|delivery (?:to .{0,80})?(?:has )?failed|undeliverable|permanent(?:ly)? (?:fatal )?(?:error|fail)|\b5\d\d[ -]#?5\.\d|(?:user|recipient|host) unknown|unknown user/i;
const DELAY_SUBJECT = /\bdelay|^warning:|still (?:being retried|undelivered)|verzöger|retard/i;
const DELAY_TEXT =
  /warning (?:message )?only|(?:has been|is|was) delayed|delivery (?:is )?delayed|will (?:be retried|retry|keep trying|continue (?:to try|trying))|attempts will continue|do(?: not|n['’]t) need to resend|not yet been delivered|hasn['’]t been delivered yet/i;
const GAVE_UP =
  /failed permanently|permanent (?:error|failure)|given up|giving up|not going to try again|will not be retried/i;

const AUTO_SUBJECT =
  /^\W{0,3}(?:auto(?:matic|mated)?[ -]?(?:reply|response|answer)|auto:|autosvar|automatische antwort|automatisch antwoord|abwesenheit|abwesend|réponse automatique|absence\b|respuesta automática|fuera de la oficina|risposta automatica|resposta automática|out[ -]of[ -](?:the[ -])?office|ooo\b|away from|on (?:vacation|holiday|leave)|vacation (?:reply|response)|автоответ|自動(?:応答|返信)|自动回复|read:|gelesen:)|\b(?:is out of (?:the )?office|out of office auto ?reply)|[([]auto[ -]?(?:reply|response)[)\]]/i;
const AUTO_TEXT =
  /\bthis is an auto(?:matic|mated|-generated)(?:ally generated)? (?:reply|response|message|e-?mail)|\b(?:mailbox|inbox|address|account) is (?:no longer|not) (?:being )?(?:monitored|in use|active)|dies ist eine automatisch|ceci est un(?:e réponse| message) automatique|(?:respuesta|mensaje) automátic[ao]/i;
const AWAY =
  /\bi(?: am|['’]m| will be|['’]ll be) (?:currently |now )?(?:out of (?:the )?office|away from (?:the|my) (?:office|desk)|on (?:annual |parental |maternity |paternity )?(?:leave|vacation|holiday))|\bich bin .{0,50}(?:nicht im büro|abwesend|außer haus|im urlaub)|\bje suis (?:actuellement )?(?:absent|en congé)|\b(?:estoy|estaré) (?:fuera de la oficina|de vacaciones|ausente)/i;
const AWAY_FORMULA =
  /\b(?:until|return|back (?:on|in)|limited access|urgent|bis|zurück|dringend|jusqu|retour|hasta|vuelta|regres)/i;
/** A notice never takes up the offer; someone who is away and answers anyway does. */
const ENGAGED =
  /\?|\b(?:but|though|however|let['’]s|interested|sounds|happy to|love to|keen|your (?:offer|product|idea)|ping me|try me|aber|gerne|mais|pero)\b/i;

function classifyReport({ header, from, subject, text, report }: Clues): InboundKind | null {
  const opening = text.slice(0, 3000);
  if (report?.type.includes('feedback-report')) {
    return /^feedback-type:\s*(?:auth-failure|not-spam)/im.test(report.text) ? 'auto_reply' : 'complaint';
  }
  if (
    header('x-apple-unsubscribe') ||
    header('x-hmxmroriginalrecipient') ||
    /report-type="?feedback/i.test(header('content-type'))
  )
    return 'complaint';
  if (
    /^(?:abuse|staff|scomp|fbl|feedback|complaints?)\b/i.test(from) &&
    /complaint about|abuse report|feedback report/i.test(subject)
  )
    return 'complaint';

  const actions = [...(report?.text ?? '').matchAll(/^action: *(\w+)/gim)].map(([, action]) =>
    action?.toLowerCase(),
  );
  if (actions.includes('failed')) return 'bounce';
  if (actions.includes('delayed')) return 'delay';
  if (actions.some((action) => /^(?:delivered|relayed|expanded|deliverable)$/.test(action ?? '')))
    return 'auto_reply';

  const isDaemon = DAEMON.test(from) || !from.includes('@') || header('x-failed-recipients') !== '';
  const isSystem =
    isDaemon ||
    /^(?:no-?reply|bounces?)\b/i.test(from) ||
    header('return-path').trim() === '<>' ||
    header('auto-submitted') !== '';
  const saysDelay =
    (DELAY_TEXT.test(opening) && !GAVE_UP.test(opening)) || (isDaemon && DELAY_SUBJECT.test(subject));
  const signs = [isDaemon, FAILURE_SUBJECT.test(subject), FAILURE_TEXT.test(opening) || saysDelay].filter(
    Boolean,
  ).length;
  const isFailure =
    signs >= 2 ||
    (isSystem && FAILURE_SUBJECT.test(subject)) ||
    (DAEMON.test(from) && !AUTO_SUBJECT.test(subject) && !/^re:/i.test(subject));
  if (!isFailure) return null;
  return saysDelay ? 'delay' : 'bounce';
}

function isAutomatic({ header, subject, text, report }: Clues): boolean {
  const opening = text.slice(0, 600).replace(/\s+/g, ' ');
  return (
    /^\s*auto-/i.test(header('auto-submitted')) ||
    /auto[_-]?reply/i.test(header('precedence') + header('x-precedence')) ||
    ['x-autoreply', 'x-autorespond', 'x-autoresponder', 'x-autoreply-from', 'x-vacation'].some(
      (name) => header(name) !== '',
    ) ||
    /vacation/i.test(header('x-apple-action')) ||
    Boolean(report?.type.includes('disposition-notification')) ||
    AUTO_SUBJECT.test(subject) ||
    AUTO_TEXT.test(opening) ||
    (AWAY.test(opening.slice(0, 250)) && AWAY_FORMULA.test(opening) && !ENGAGED.test(opening))
  );
}

/** In doubt it is a reply: that stops queued mail and reaches a person. */
export function classify(clues: Clues): InboundKind {
  return classifyReport(clues) ?? (isAutomatic(clues) ? 'auto_reply' : 'reply');
}
