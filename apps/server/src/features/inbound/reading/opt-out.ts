import { foldName } from '@approval/domain';

/** A request to be left alone comes early; further down are signatures and legal notices. */
const CHARACTERS_READ = 3000;

const any = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'g');

/** A whole sentence or subject, once folded. */
const COMMAND =
  /^(?:(?:please|pls|kindly|just|bitte|por favor|svp) )?(?:stop|stopp|unsubscribe|unsub|remove|opt[ -]?out|abmelden|abbestellen|austragen|desinscription|desinscrire|desabonnement|desabonner|baja|darse de baja|leave me alone|no more)(?: (?:please|now|it|thanks|thank you|bitte|danke|merci|svp|por favor|gracias))*$/;

const REQUEST = any(
  /\b(?:take|get|strike|cross|leave) (?:me|us|my \w+(?: address)?|this (?:e-?mail|address)(?: address)?) (?:off|out of)\b(?! (?:the )?(?:cc|thread|invite|call|meeting))/,
  /\b(?:remove|unsubscribe|delete|drop|exclude|erase) (?:me|us|my (?:e-?mail|address|name|details|data|contact|info\w*|personal)|all (?:of )?my|this (?:e-?mail )?address|our (?:company|domain))\b(?! (?:from |in |on )?(?:the |this )?(?:cc|thread|invite|call|meeting|an? |your))/,
  /\b(?:remove|unsubscribe|delete) (?:me|us) from (?:your|any|all)|\bopt (?:me|us) out\b|\b(?:to|please|i|we|am|i'm) (?:hereby )?(?:opt(?:ing)?[ -]?out|unsubscrib(?:e|ing))(?: please| now| from (?:your|these|this|all|any|future|further)| of (?:your|these|this|all|any|future|further)|$)/,
  /\b(?:like|want|wish|ask|need) to be (?:removed|unsubscribed|taken off|forgotten|deleted)|\b(?:can|could) i be (?:removed|unsubscribed|taken off)/,
  /\b(?:stop|quit|cease|refrain from) (?:e-?mailing|mailing|contacting|messaging|spamming|writing|bothering|reaching out|sending (?:me|us|these|this|e-?mails)|(?:all|these|the|your|further) (?:e-?mails|messages|contact|communication|spam))/,
  /\b(?:do not|don'?t|never) (?:ever )?(?:e-?mail|mail|contact|message|write to|reach out to|bother) (?:me|us|this address)\b(?! (?:before|until|on|at|during|this week|by))|\b(?:do not|don'?t|never) (?:contact|write|e-?mail|reach out)(?: again|$)|\b(?:do not|don'?t) send (?:me |us )?(?:any ?more|further|these|any further)/,
  /\bno (?:more|further) (?:e-?mails?|mails?|messages|contact|communications?)\b(?! (?:needed|from (?:me|us)))|\b(?:not|don'?t|no longer) (?:wish|want) to (?:receive (?:any|these|further|more|your|e-?mail)|be (?:contacted|e-?mailed)|hear from you)|\bdo[ -]not[ -](?:contact|e-?mail) list|\bleave (?:me|us) alone|\b(?:withdraw|revoke) (?:my )?consent|\bright to (?:erasure|be forgotten)/,
  /\bkeine (?:weiteren? |werbe-?)(?:e-?mails?|mails?|nachrichten|kontaktaufnahme|werbung)|\bkeine (?:e-?mails?|mails?|nachrichten|werbung) mehr|\b(?:aus|von) (?:ihre[mr]|dem|der|eure[mr]) (?:verteiler|liste|mailingliste|datenbank)|\bnicht (?:mehr|wieder|weiter) (?:zu )?(?:kontaktier|anschreib|anzuschreib)|\b(?:kontaktieren|schreiben) sie (?:mich|mir|uns) (?:bitte )?(?:nicht mehr|nie wieder)|\b(?:mich|uns) (?:bitte )?(?:abmelden|austragen)|\b(?:melden|tragen) sie mich (?:bitte )?(?:ab|aus)\b|\bloschen sie (?:bitte )?meine|\bmeine (?:daten|adresse) (?:zu )?loschen/,
  /\b(?:me|nous) (?:desinscrire|desabonner|retirer de|supprimer de|enlever de)|\b(?:desinscrivez|desabonnez|retirez|supprimez|enlevez)[- ](?:moi|nous|mon adresse|mes (?:donnees|coordonnees))|\b(?:supprimer|retirer) (?:mes (?:donnees|coordonnees)|mon adresse)|\bne (?:plus (?:me |nous |m')|(?:me |nous |m'))(?:contacte[rz]|ecri(?:re|vez)|envoye[rz]|sollicite[rz])(?: plus|(?<=r|re)\b)|\bne (?:souhaite|veux|desire) plus (?:recevoir|etre contacte)|\b(?:arretez|cessez) de (?:m'|me |nous )/,
  /\bno (?:me|nos) (?:envien?|envies|manden?|escriban?|escribas|contacten?|contactes) mas|\bno (?:me |nos )?vuelva[ns]? a (?:escribir|contactar|enviar)|\b(?:dar(?:me|nos)|den(?:me|nos)|deme|dame|me den?) de baja|\b(?:eliminen?|borren?|quiten?|saquen?|eliminar|borrar|quitar|sacar)(?:me|nos| mis datos| mi (?:correo|direccion))\b|\bno (?:quiero|deseo) (?:recibir|que me (?:contacten|escriban))|\bdej(?:en|e|a) de (?:enviar|escribir|contactar|mandar)/,
);

/** Just before a request, these turn it round or make it someone else's. */
const TURNED =
  /\b(?:do not|don'?t|never|not|no need to|didn'?t|nicht|ne pas|no)(?: (?:want|need|asking|ask|mean|have|you|to|please))* $|\b(?:customers|users|people|they|recipients|subscribers|clients|someone|says?|said|reply|type|click)\b[^,]{0,30}$|\bif you\b[^,]{0,60},? $/;

/** Takes only what the person wrote: our own footer, quoted, would always match. */
export function isOptOut(subject: string, text: string): boolean {
  // In an answer, the subject is ours.
  const ownSubject = /^\s*(?:re|aw|sv|fwd?|wg|tr|rv)\s*:/i.test(subject) ? '' : subject.slice(0, 200);
  const sentences =
    `${ownSubject}\n${text.slice(0, CHARACTERS_READ).replace(/(?<=[^\n]{60})\n(?=\p{Ll})/gu, ' ')}`
      .split(/[.!?;\n]+/)
      .map(foldName);
  return sentences.some((sentence) => {
    if (sentence.split(/[,–—]| - /).some((clause) => COMMAND.test(clause.replace(/["'“”*()]/g, '').trim())))
      return true;
    if (/\b(?:click|link|here)\b.{0,30}(?:unsubscribe|opt)|^to (?:unsubscribe|opt)/.test(sentence))
      return false;
    return [...sentence.matchAll(REQUEST)].some(
      ({ index }) => !TURNED.test(sentence.slice(Math.max(0, index - 70), index)),
    );
  });
}
