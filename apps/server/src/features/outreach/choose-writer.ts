import { createSiteMemory, type SiteReader } from '#features/research';
import { createModelWriter, type DraftWriter } from '#features/writers';
import type { Services } from '#platform/services.ts';
import { addTokens, readWriterSettings, tokensToday } from './writer-store.ts';

export type WriterParts = { localWriter: DraftWriter; readSite: SiteReader };

type Request = { workspaceId: string; agentId: string; offer: string; reachesRealPeople: boolean };

/** Gives the workspace's writer, or the reason why nothing may be written just now. */
export type Writers = (
  services: Services,
  request: Request,
) => Promise<{ writer: DraftWriter } | { idleReason: string }>;

export function createWriters({ localWriter, readSite }: WriterParts): Writers {
  const siteMemory = createSiteMemory(readSite);

  return async (services, { workspaceId, agentId, offer, reachesRealPeople }) => {
    const { provider, model, baseUrl, sealedApiKey, dailyTokenBudget } = await readWriterSettings(
      services.db,
      workspaceId,
    );
    if (provider === 'local' || model === null) {
      if (reachesRealPeople && offer === '')
        return { idleReason: 'Describe the offer before this agent writes from a real mailbox.' };
      return { writer: localWriter };
    }
    if ((await tokensToday(services, workspaceId)) >= dailyTokenBudget) {
      return { idleReason: "Today's token budget is spent. Drafting resumes tomorrow." };
    }
    const writer = createModelWriter({
      connection: {
        provider,
        model,
        baseUrl,
        apiKey: sealedApiKey && services.secrets.decrypt(sealedApiKey),
      },
      readSite: siteMemory(workspaceId, services.clock),
      onUsage: (tokens) => addTokens(services, workspaceId, agentId, tokens),
    });
    return { writer };
  };
}
