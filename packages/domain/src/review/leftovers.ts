import { flag, quote, spanOf } from './finding.ts';
import type { Flag } from './flag.ts';

const WRITING = '(?:e-?mail|draft|message|version|follow-?up|reply|response|template|outreach)';

const LEFTOVERS = [
  /^ {0,3}(?:```|~~~).{0,20}/m,
  /^[*_# ]{0,6}(?:subject(?: line)?|betreff|objet|asunto|(?:email )?body)[*_ ]{0,3}:.{0,60}/im,
  // Before any greeting, "here is a draft" is said to the person who asked for it.
  new RegExp(
    `^(?:(?:sure|certainly|absolutely|of course|okay|ok|great|got it)\\b[^\\n]{0,40}?)?\\b(?:here(?: is|['’]s| are)|below is|i['’]ve (?:drafted|written)|i (?:drafted|wrote)|i can (?:write|draft|help))\\b[^\\n]{0,60}?\\b${WRITING}`,
    'i',
  ),
  /^(?:sure|certainly|absolutely|of course|okay|here you go)\b[^\n]{0,100}\n\s{0,5}(?:-{3,5}\s{0,5})?(?=(?:hi|hello|hey|dear)\b)/i,
  /\bas an? (?:ai(?: assistant| model| language model)?(?=,| i\b)|(?:large )?language model\b)|\bi['’]?(?:m| am) an ai\b|\bmy (?:knowledge|training) cut-?off/i,
  /\bi (?:cannot|can['’]t|am unable to) (?:help|assist|comply) with (?:that|this) request|\bi don['’]t have (?:access to )?(?:real-time|browsing)/i,
  new RegExp(
    `\\b(?:(?:like|want) me to|feel free to|i can(?: also)?) (?:adjust|tweak|revise|rewrite|shorten|customi[sz]e|personali[sz]e|modify|edit|change|make) (?:the (?:tone|length|wording)|this ${WRITING}|(?:it|this) (?:shorter|longer|more (?:formal|casual|concise)|as needed))`,
    'i',
  ),
  /\b(?:let me know if you(?:['’]d| would)?|would you|do you) (?:like|want|need) (?:a (?:shorter|longer|different|more \w{1,15}) (?:version|tone)|any (?:tweaks|edits|revisions) to this)/i,
  new RegExp(
    `\\bthis ${WRITING} (?:is (?:designed|tailored|written|personali[sz]ed)|keeps (?:it|the)|uses a|highlights|references)\\b`,
    'i',
  ),
  /<\/?(?:think|thinking|email|output|answer|response)>|<\|\w{1,20}\|>|\[\/?INST\]|^\(?word count:|^(?:assistant|ai):|^\{\s{0,5}"(?:subject|body)"|【\d{1,3}[†:]/im,
];

export function findLeftovers(body: string): Flag[] {
  const flags: Flag[] = [];
  for (const pattern of LEFTOVERS) {
    const match = pattern.exec(body);
    if (!match || flags.some(({ span }) => span?.start === match.index)) continue;
    const message = `${quote(match[0])} is left over from the model, not part of the email.`;
    flags.push(flag('model_leftover', spanOf('body', match.index, match[0]), message));
  }
  return flags;
}
