import type { Submission } from '@approval/domain';
import { newId } from '#platform/ids.ts';
import { addWorkspace, type TestServer } from './server.ts';

/** A workspace with a local mailbox and an agent, and short ways to fill it through the API. */
export async function addTeam(
  server: Pick<TestServer, 'services' | 'url'>,
  settings = {},
  mailboxSettings = {},
) {
  const { workspaceId, admin, member } = await addWorkspace(server, settings);
  const { api } = admin;
  const mailbox = await api.mailboxes.create({
    workspaceId,
    address: 'sam@example.com',
    displayName: 'Sam Reed',
    ...mailboxSettings,
  });
  const agent = await api.agents.create({ workspaceId, name: 'Logistics outbound', mailboxId: mailbox.id });

  const addContact = (values = {}) =>
    api.records.create({
      workspaceId,
      entity: 'contact',
      values: { name: 'Dana Whitfield', email: `dana.${newId().slice(-8)}@example.org`, ...values },
    });

  const addDraft = async (submission: Partial<Submission> = {}) =>
    api.drafts.submit({
      agentId: agent.id,
      contactId: submission.contactId ?? (await addContact()).id,
      subject: 'Quick idea',
      body: 'Hello,\n\nWorth a short call next week?',
      ...submission,
    });

  const approve = ({ id, version }: { id: string; version: number }) =>
    api.drafts.decide({ id, version, action: 'approve' });

  /** Hands in mail as a provider would: a raw message, or the JSON form. */
  async function receive(mail: string | Uint8Array | object) {
    const isRaw = typeof mail === 'string' || mail instanceof Uint8Array;
    const response = await fetch(`${server.url}/api/v1/inbound/${mailbox.id}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${mailbox.inboundToken}`,
        'content-type': isRaw ? 'message/rfc822' : 'application/json',
      },
      body: isRaw ? mail : JSON.stringify(mail),
    });
    return { status: response.status, ...(await response.json()) };
  }

  return { workspaceId, admin, member, api, mailbox, agent, addContact, addDraft, approve, receive };
}
export type TestTeam = Awaited<ReturnType<typeof addTeam>>;
