/** Nothing here states a fact about the prospect or the offer, so any line is true in any email. */
export const SUBJECTS = [
  (company: string): string => `Quick idea for ${company}`,
  (company: string): string => `A question about ${company}`,
  (company: string): string => `Could this help ${company}?`,
];

export const OPENINGS = [
  (team: string): string => `I'm writing to ask whether what we do could be useful to ${team}.`,
  (team: string): string => `I'll be brief, as I don't yet know whether this matters to ${team}.`,
  (team: string): string => `I'd like to learn how ${team} works today, and whether we could help.`,
];

export const QUESTIONS = [
  'Worth a short call next week?',
  'Would a short call be useful?',
  'Is this something you are looking at?',
  'Happy to show you how it works, if the timing is right.',
];

export const FORMAL_QUESTION = 'Would you be open to a brief conversation at your convenience?';

export const NUDGES = [
  'I wanted to come back to my earlier note, in case it arrived on a busy day.',
  "One more thought on this, and I'll keep it short.",
  'I know inboxes fill up, so here is a gentle nudge.',
];

export const NUDGE_QUESTIONS = [
  'If someone else looks after this, could you point me to them?',
  'If the timing is wrong, just say so.',
  'Would a short call help you decide?',
];

/** The first match wins. No answer commits to a time, a price or a feature. */
export const ANSWERS = [
  {
    when: /\b(not interested|no thanks|no,? thank you|not a (good )?fit|not for us|not (right )?now|no need)\b/i,
    texts: [
      "Thanks for letting me know. I'll leave it there, and you are welcome to write if anything changes.",
      'Understood, and thank you for taking the time to answer.',
    ],
  },
  {
    when: /\b(price|prices|pricing|cost|costs|quote|how much)\b/i,
    texts: [
      "Thanks for asking. I'd like to give you an accurate figure, so could you tell me a little about your team and what you need?",
      'Thanks for your reply. Could we go through your needs on a short call, so that I can quote properly?',
    ],
  },
  {
    when: /\b(call|meet|meeting|demo|talk|chat|(mon|tues|wednes|thurs|fri)day)\b/i,
    texts: [
      "Thanks for getting back to me. I'd be glad to talk. Is there anyone else on your side who should join?",
      "Thank you, a conversation sounds good. Is there anything you'd like me to prepare?",
    ],
  },
];

export const OTHER_ANSWERS = [
  "Thanks for getting back to me. I'd like to answer that properly. Would a short call suit you, or do you prefer email?",
  'Thank you for your reply. What would be the most useful next step for you?',
];
