import { checkDraft } from '../check-draft.ts';
import { context, labelled } from './labelled-drafts.ts';

export function scoreChecks() {
  const results = Object.entries(labelled).flatMap(([label, drafts]) =>
    drafts.map((draft) => {
      const [body, subject = 'Hello'] = draft.split(' | ').reverse();
      return { label, draft, flags: checkDraft({ subject, body }, context, new Date('2027-01-06')) };
    }),
  );
  const [clean, faulty] = [true, false].map((isClean) =>
    results.filter(({ label }) => (label === 'clean') === isClean),
  );
  return {
    faulty: faulty.length,
    clean: clean.length,
    missed: faulty.filter(({ label, flags }) => !flags.some(({ code }) => code === label)),
    stopped: clean.filter(({ flags }) => flags.some(({ level }) => level === 'stop')),
    questioned: clean.filter(({ flags }) => flags.length > 0),
  };
}
