import type { SiteReader } from '#features/research';
import type { DraftWriter } from './draft-writer.ts';
import { knownFindings } from './known-findings.ts';
import type { ModelConnection } from './language-model.ts';
import { buildPrompt } from './prompt.ts';

type ModelWriterParts = {
  connection: ModelConnection;
  readSite: SiteReader;
  onUsage: (tokens: number) => Promise<void>;
};

/** Research never passes through the model, so every excerpt is the page's own words. */
export function createModelWriter({ connection, readSite, onUsage }: ModelWriterParts): DraftWriter {
  return {
    async research(contact, signal) {
      const home = contact.company?.domain && URL.parse(`https://${contact.company.domain}`);
      return [...(home ? await readSite(home, signal) : []), ...knownFindings(contact)];
    },

    async draft(contact, notes, assignment, signal) {
      const { askModel } = await import('./ask-model.ts');
      return askModel(connection, { ...buildPrompt(contact, notes, assignment), signal, onUsage });
    },
  };
}
