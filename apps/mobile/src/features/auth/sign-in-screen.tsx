import type { CallError } from '@approval/client';
import { useClient, useSession } from '@approval/client/react';
import { Email, OneTimeCode, Password, WebUrl } from '@approval/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { isBrowser } from '@/platform/host';
import { Button, Detail, Notice, Screen, Text, TextField } from '@/ui';

const ServerUrl = z
  .string()
  .trim()
  .overwrite((url) => (url.includes('://') ? url : `https://${url}`).replace(/\/+$/, ''))
  .pipe(WebUrl);

const forms = {
  password: z.object({ serverUrl: ServerUrl, email: Email, secret: Password }),
  code: z.object({ serverUrl: ServerUrl, email: Email, secret: OneTimeCode }),
};

export function SignInScreen(): ReactNode {
  const { session } = useClient();
  const { serverUrl, hasExpired } = useSession();
  const [method, setMethod] = useState<'password' | 'code'>('password');
  const [retry, setRetry] = useState<{ run(): void } | null>(null);
  const { control, handleSubmit, trigger, getValues, resetField, setError, formState } = useForm({
    resolver: zodResolver(forms[method]),
    defaultValues: { serverUrl, email: '', secret: '' },
  });

  async function reach(action: (email: string) => Promise<unknown>): Promise<void> {
    setRetry(null);
    session.state.setState({ serverUrl: ServerUrl.parse(getValues('serverUrl')) });
    try {
      await action(Email.parse(getValues('email')));
    } catch (error) {
      const { status, message } = error as CallError;
      if (status === 0 || status >= 500) setRetry({ run: () => reach(action) });
      else setError('secret', { message });
    }
  }

  const signIn = handleSubmit(({ secret }) =>
    reach((email) =>
      method === 'code'
        ? session.signIn('auth.verifyCode', { email, code: secret })
        : session.signIn('auth.login', { email, password: secret }),
    ),
  );

  function switchTo(next: typeof method): void {
    resetField('secret');
    setMethod(next);
  }

  async function requestCode(): Promise<void> {
    if (await trigger(['serverUrl', 'email']))
      await reach((email) => session.callPublic('auth.requestCode', { email }).then(() => switchTo('code')));
  }

  const plain = { autoCapitalize: 'none', autoCorrect: false, control } as const;
  return (
    <Screen
      eyebrow="Sales Agent Approval"
      title="Sign in"
      actions={
        <Button look="solid" grow={1} label="Sign in" disabled={formState.isSubmitting} onPress={signIn} />
      }
    >
      <Text size="body" color="muted">
        Nothing is sent until you approve it.
      </Text>
      {hasExpired && <Notice tone="accent" title="Your session has ended. Sign in to carry on." />}
      {!isBrowser && (
        <TextField
          {...plain}
          name="serverUrl"
          label="Server"
          inputMode="url"
          placeholder="approvals.example.com"
        />
      )}
      <TextField {...plain} name="email" label="Email" inputMode="email" autoComplete="email" />
      {method === 'password' ? (
        <TextField
          {...plain}
          key="password"
          name="secret"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          onSubmitEditing={() => signIn()}
        />
      ) : (
        <>
          <TextField
            {...plain}
            key="code"
            name="secret"
            label="One-time code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={() => signIn()}
          />
          <Detail>If this address has an account, a code is on its way. It lasts 10 minutes.</Detail>
          <Button look="link" label="Use my password" onPress={() => switchTo('password')} />
        </>
      )}
      <Button
        look="link"
        label={method === 'code' ? 'Send another code' : 'Email me a one-time code'}
        onPress={requestCode}
      />
      {retry && (
        <Notice tone="danger" icon="wifiOff" title="Can't reach sign-in">
          <Button label="Retry" onPress={retry.run} />
        </Notice>
      )}
    </Screen>
  );
}
