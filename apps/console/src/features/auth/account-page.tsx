import { useCall, useClient, useSession } from '@approval/client/react';
import { DisplayName, NewPassword, Password } from '@approval/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Action, DataTable, Field, Form, formatTime, Page, Section, tell } from '@/ui';

export function AccountPage(): ReactNode {
  const { session } = useClient();
  const { user } = useSession();
  const devices = useCall('auth.listSessions', {});
  const done = (message: string) => (): void => {
    tell(message);
    devices.retry();
    void session.refresh();
  };
  return (
    <Page title="Account" about={user?.email}>
      <Section title="Name" about="Teammates see it on your decisions.">
        <Form
          schema={z.object({ displayName: DisplayName })}
          values={{ displayName: user?.displayName }}
          action="Save name"
          onSubmit={(input) => session.call('auth.updateProfile', input).then(done('Saved'))}
        >
          <Field name="displayName" label="Your name" />
        </Form>
      </Section>
      <Section title="Password" about="Changing it signs out your other devices.">
        <Form
          schema={z.object({ currentPassword: Password, password: NewPassword })}
          values={{ currentPassword: '', password: '' }}
          action="Change password"
          onSubmit={(input) => session.call('auth.changePassword', input).then(done('Password changed'))}
        >
          <Field
            name="currentPassword"
            label="Current password"
            type="password"
            autoComplete="current-password"
          />
          <Field name="password" label="New password" type="password" autoComplete="new-password" />
        </Form>
      </Section>
      <Section title="Signed-in devices">
        <DataTable
          result={{ ...devices, data: devices.data?.items }}
          empty="None."
          columns={{
            Device: ({ device }) => device,
            'Last used': ({ lastUsedAt }) => formatTime(lastUsedAt),
            Actions: ({ id, current }) =>
              current ? (
                'This one'
              ) : (
                <Action run={() => session.call('auth.revokeSession', { id }).then(done('Signed out'))}>
                  Sign out device
                </Action>
              ),
          }}
        />
      </Section>
    </Page>
  );
}
