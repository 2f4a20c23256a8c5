import * as z from 'zod';
import { AgentSettings, NewResearchNote, ResearchNote, Subagent } from '../agents/index.ts';
import {
  admin,
  ById,
  call,
  Id,
  InWorkspace,
  line,
  member,
  orApiKey,
  pageOf,
  paging,
  Time,
  WebUrl,
} from '../api/index.ts';
import { DraftSummary } from '../drafts/index.ts';
import { Message } from '../mail/index.ts';

export const ConversationEntry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('research'), id: Id, at: Time, note: ResearchNote, recalled: z.boolean() }),
  z.object({ type: z.literal('draft'), id: Id, at: Time, draft: DraftSummary.extend({ body: z.string() }) }),
  z.object({ type: z.literal('message'), id: Id, at: Time, message: Message }),
]);
export type ConversationEntry = z.infer<typeof ConversationEntry>;

export const subagentsContract = {
  list: call(member('agent', 'agentId'), "An agent's prospects, latest activity first")
    .input(z.object({ agentId: Id, filter: z.enum(['replied', 'waiting']).optional(), ...paging }))
    .output(pageOf(Subagent)),
  get: call(orApiKey(member('subagent')), 'One prospect of an agent')
    .input(ById)
    .output(Subagent),
  forContact: call(member(), 'The open subagent of a contact, if any')
    .input(InWorkspace.extend({ contactId: Id }))
    .output(z.object({ subagent: Subagent.nullable() })),
  conversation: call(orApiKey(member('subagent')), 'Research, drafts and mail, oldest first')
    .input(ById.extend(paging))
    .output(pageOf(ConversationEntry)),
  close: call(member('subagent'), "Stop the agent's work on a contact, and its unsent drafts")
    .input(ById)
    .output(Subagent),
};

export const WriterProvider = z.enum(['local', 'anthropic', 'openai', 'compatible']);
export type WriterProvider = z.infer<typeof WriterProvider>;

export const WriterSettings = z.object({
  provider: WriterProvider,
  model: line(200).nullable(),
  baseUrl: WebUrl.nullable(),
  dailyTokenBudget: z.int().min(1000).max(1_000_000_000),
});
export type WriterSettings = z.infer<typeof WriterSettings>;

const StoredWriterSettings = WriterSettings.extend({ hasApiKey: z.boolean() });

export const writerContract = {
  get: call(admin(), "The workspace's writer").input(InWorkspace).output(StoredWriterSettings),
  update: call(admin(), 'Choose the writer; without `apiKey` the stored key stays')
    .input(InWorkspace.extend({ ...WriterSettings.shape, apiKey: z.string().max(2000).optional() }))
    .output(StoredWriterSettings),
  usage: call(admin(), 'Tokens used per agent')
    .input(InWorkspace)
    .output(pageOf(z.object({ agentId: Id, today: z.int(), last30Days: z.int() }))),
  preview: call(
    admin('agent', 'agentId'),
    'Draft for one contact without storing it, optionally with unsaved settings',
  )
    .input(z.object({ agentId: Id, contactId: Id, settings: AgentSettings.partial().optional() }))
    .output(z.object({ subject: z.string(), body: z.string(), research: z.array(NewResearchNote) })),
};
