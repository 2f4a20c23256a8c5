import type { DraftText } from '@approval/domain';
import type { Assignment, DraftWriter, Note, Prospect } from './draft-writer.ts';
import { greeting } from './greeting.ts';
import { knownFindings } from './known-findings.ts';
import { SAMPLE_COMPANIES, type SampleStory } from './sample-companies.ts';
import * as templates from './templates.ts';

const VARIANTS = 12;
const MAX_COMPANY_IN_SUBJECT = 80;

/** Fills bundled templates. It needs no key and no network, and adds no fact of its own. */
export const localWriter: DraftWriter = {
  research: async (contact) => knownFindings(contact),

  async draft(contact, notes, assignment) {
    const usual = [...contact.email].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    const fill = (variant: number): DraftText => compose(contact, notes, assignment, variant);
    if (!assignment.rewrite) return fill(usual);

    const { body } = assignment.rewrite;
    const drafts = Array.from({ length: VARIANTS }, (_, step) => fill(usual + step));
    return fill(usual + 1 + drafts.findIndex((draft) => draft.body === body));
  },
};

function compose(contact: Prospect, notes: Note[], assignment: Assignment, variant: number): DraftText {
  const { kind, brief, signedBy, thread, rewrite } = assignment;
  const { short, formal } = styleAskedFor([brief.tone, ...brief.rules, rewrite?.note].join('\n'));
  const company = contact.company?.name;
  const ours = thread.filter(({ from }) => from === 'us');
  const story = storiesBehind(notes).find(({ opening }) => !ours.some(({ text }) => text.includes(opening)));
  const pick = <T>(choices: T[]): T => choices[(variant + ours.length) % choices.length] as T;

  const paragraphs = {
    first: () => [
      story?.opening ?? pick(templates.OPENINGS)(company ? escapeMarkdown(company) : 'your team'),
      short ? firstSentence(brief.offer) : brief.offer,
      formal ? templates.FORMAL_QUESTION : pick(templates.QUESTIONS),
    ],
    follow_up: () => [
      pick(templates.NUDGES),
      !short && story?.opening,
      formal ? templates.FORMAL_QUESTION : pick(templates.NUDGE_QUESTIONS),
    ],
    answer: () => [pick(answersTo(thread.findLast(({ from }) => from === 'them')?.text ?? ''))],
  }[kind]();

  const named = company && company.length <= MAX_COMPANY_IN_SUBJECT ? company : 'your team';
  return {
    subject: story?.subject ?? pick(templates.SUBJECTS)(named),
    body: [
      greeting(contact.name, formal ? 'Dear' : 'Hi'),
      ...paragraphs,
      signedBy && escapeMarkdown(signedBy),
    ]
      .filter(Boolean)
      .join('\n\n'),
  };
}

/** Templates cannot follow free text, so only these two wishes are understood. */
function styleAskedFor(wishes: string): { short: boolean; formal: boolean } {
  return {
    short: /\b(shorter|shorten|too long|keep it short|concise)\b/i.test(wishes),
    formal: /(?<!(too|less|not|never) )\bformal\b/i.test(wishes),
  };
}

/** Only a story whose note is still at hand, so a recalled one is never told again. */
function storiesBehind(notes: Note[]): SampleStory[] {
  return SAMPLE_COMPANIES.flatMap(({ stories }) => stories).filter((story) =>
    notes.some(({ excerpt }) => excerpt === story.excerpt),
  );
}

function answersTo(reply: string): string[] {
  return templates.ANSWERS.find(({ when }) => when.test(reply))?.texts ?? templates.OTHER_ANSWERS;
}

function firstSentence(text: string): string {
  return (
    new Intl.Segmenter('en', { granularity: 'sentence' }).segment(text).containing(0)?.segment.trim() ?? ''
  );
}

function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_~[\]<>]/g, '\\$&');
}
