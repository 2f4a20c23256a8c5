import type { CallInput } from '@approval/domain';

/** How far the sample's history takes a prospect. */
export type Fate = 'pending' | 'flagged' | 'silent' | 'sent' | 'replied' | 'held';

type Person = [name: string, title: string, company: string, fate: Fate];

export const sampleAgents: { name: string; offer: string; people: Person[] }[] = [
  {
    name: 'Logistics outbound',
    offer: 'We help dispatch teams plan the day in one place.',
    people: [
      ['Dana Whitfield', 'COO', 'Northwind', 'flagged'],
      ['Tomás Ferreira', 'Head of Operations', 'Quayside', 'pending'],
      ['Jon Berg', 'Fleet Manager', 'Polar Foods', 'pending'],
      ['Lena Fischer', 'Logistics Director', 'Kestrel', 'pending'],
      ['Amir Khan', 'VP Operations', 'Meridian Cargo', 'replied'],
      ['Nora Patel', 'Dispatch Lead', 'Alder Freight', 'sent'],
    ],
  },
  {
    name: 'SaaS expansion',
    offer: 'We help revenue teams book and prepare meetings without the back and forth.',
    people: [
      ['Maya Okonkwo', 'VP Sales', 'Brightloom', 'replied'],
      ['Ingrid Halvorsen', 'Chief of Staff', 'Fjord Labs', 'silent'],
      ['Ravi Shah', 'Revenue Operations Lead', 'Tern Health', 'pending'],
      ['Owen Marsh', 'Founder', 'Copperline', 'sent'],
    ],
  },
  {
    name: 'Win-back',
    offer: 'Planning is simpler now than when you last tried it, and your old set-up is still there.',
    people: [
      ['Chloé Laurent', 'Managing Director', 'Maison Verte', 'held'],
      ['Hugo Almeida', 'Buyer', 'Oakhaven Supply', 'sent'],
    ],
  },
];

/** In the CRM, and free to hand to an agent. */
export const otherPeople: [name: string, title: string, company: string][] = [
  ['Grace Mbeki', 'Operations Manager', 'Juniper Couriers'],
  ['Felix Novak', 'Field Service Director', 'Solstice Energy'],
];

export const sampleReplies = [
  'Thursday at 3 works. I will send an invite and bring our team lead.',
  'Interesting timing. Could you send over pricing first?',
];

export const sampleDeals = [
  { person: 'Maya Okonkwo', name: 'Brightloom onboarding', amount: 48_000, stage: 'Proposal', seats: 40 },
  { person: 'Amir Khan', name: 'Meridian Cargo pilot', amount: 7250, stage: 'Discovery', seats: 8 },
  {
    person: 'Chloé Laurent',
    name: 'Maison Verte, first year',
    amount: 12_000,
    stage: 'Closed lost',
    seats: 12,
  },
];

export const sampleFields: Omit<CallInput<'fields.create'>, 'workspaceId'>[] = [
  {
    entity: 'contact',
    label: 'Best way to reach',
    key: 'channel',
    type: 'select',
    options: ['Email', 'Phone', 'In person'],
  },
  { entity: 'contact', label: 'Decision maker', key: 'decides', type: 'checkbox' },
  { entity: 'company', label: 'Current tool', key: 'tool', type: 'text' },
  { entity: 'deal', label: 'Seats', key: 'seats', type: 'number', required: true },
  { entity: 'deal', label: 'Expected close', key: 'close', type: 'date' },
];

export const sampleTasks = [
  { person: 'Amir Khan', type: 'email', title: 'Send the pilot pricing', inHours: -20 },
  { person: 'Maya Okonkwo', type: 'call', title: 'Confirm who joins on Thursday', inHours: 2 },
  { person: 'Grace Mbeki', type: 'call', title: 'Introductory call', inHours: 50 },
] as const;
