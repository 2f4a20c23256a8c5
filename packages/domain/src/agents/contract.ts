import * as z from 'zod';
import {
  admin,
  ById,
  call,
  Empty,
  Id,
  InWorkspace,
  member,
  orApiKey,
  pageOf,
  paging,
  requiredText,
} from '../api/index.ts';
import { Agent, AgentSettings } from './agent.ts';

export const MAX_ENROLMENT = 1000;

export const Enrolment = z.object({
  enrolled: z.int(),
  skipped: z.array(z.object({ contactId: Id, name: z.string(), reason: z.string() })),
});
export type Enrolment = z.infer<typeof Enrolment>;

export const agentsContract = {
  list: call(orApiKey(member()), 'The agents, oldest first')
    .input(InWorkspace.extend(paging))
    .output(pageOf(Agent)),
  get: call(member('agent'), 'One agent').input(ById).output(Agent),
  create: call(admin(), 'Create an agent')
    .input(InWorkspace.extend(AgentSettings.partial().required({ name: true, mailboxId: true }).shape))
    .output(Agent),
  update: call(admin('agent'), 'Change an agent; drafts and conversations under way keep their mailbox')
    .input(ById.extend(AgentSettings.partial().shape))
    .output(Agent),
  addRule: call(admin('agent'), 'Keep a note as a standing rule')
    .input(ById.extend({ rule: requiredText(500) }))
    .output(Agent),
  setPaused: call(admin('agent'), 'Pause or resume; resuming also clears an error')
    .input(ById.extend({ paused: z.boolean() }))
    .output(Agent),
  pauseAll: call(admin(), 'Pause every agent').input(InWorkspace).output(Empty),
  enroll: call(member('agent', 'agentId'), 'Hand contacts to an agent')
    .input(z.object({ agentId: Id, contactIds: z.array(Id).max(MAX_ENROLMENT) }))
    .output(Enrolment),
};
