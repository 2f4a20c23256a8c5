import { useClient, useSession } from '@approval/client/react';
import { type CallOutput, DisplayName, NewPassword } from '@approval/domain';
import { type ReactNode, useEffect, useState } from 'react';
import * as z from 'zod';
import { Field, Form } from '@/ui';
import { Doorway } from './sign-in-page';

/** The token is in the fragment, which browsers send to no server and no log. */
export function InvitePage(): ReactNode {
  const { session } = useClient();
  const { user } = useSession();
  const token = location.hash.slice(1);
  const [invite, setInvite] = useState<CallOutput<'invites.preview'> | Error>();
  useEffect(
    () => void session.callPublic('invites.preview', { token }).then(setInvite, setInvite),
    [session, token],
  );
  if (!invite || invite instanceof Error)
    return <Doorway title="Your invite" about={invite && `${invite.message}. Ask your admin for another.`} />;

  const { workspaceName, email, role, hasAccount } = invite;
  const schema = hasAccount
    ? z.object({ password: z.string().transform((text) => text || undefined) })
    : z.object({ displayName: DisplayName, password: NewPassword });
  async function accept(input: object): Promise<void> {
    await session.signIn('invites.accept', { token, ...input });
    location.assign(role === 'admin' ? '/console' : '/');
  }
  return (
    <Doorway title={`Join ${workspaceName}`} about={`As ${email}`}>
      <Form<{ password: string; displayName?: string }, object>
        schema={schema}
        values={{ displayName: '', password: '' }}
        action="Join"
        onSubmit={accept}
      >
        {!hasAccount && <Field name="displayName" label="Your name" autoComplete="name" />}
        {user?.email !== email && (
          <Field
            name="password"
            label={hasAccount ? 'Your password' : 'Choose a password'}
            type="password"
            autoComplete={hasAccount ? 'current-password' : 'new-password'}
          />
        )}
      </Form>
    </Doorway>
  );
}
