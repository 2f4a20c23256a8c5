import type { Assignment, Prospect } from '../draft-writer.ts';

export const dana: Prospect = {
  name: 'Dana Whitfield',
  email: 'dana@northwind.example.com',
  title: 'COO',
  company: { name: 'Northwind', domain: 'northwind.example.com' },
  details: {},
};

export const firstEmail: Assignment = {
  kind: 'first',
  brief: {
    instructions: '',
    offer: 'We help dispatch teams plan the day in one place. Most are running within a week.',
    tone: '',
    allowedLinks: [],
    rules: [],
  },
  signedBy: 'Sam Rivera',
  thread: [],
  rewrite: null,
};
