import { useClient } from '@approval/client/react';
import { Email, NewPassword, OneTimeCode, Password } from '@approval/domain';
import { Button, Container } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import * as z from 'zod';
import { Field, Form, Page } from '@/ui';

export function Doorway(props: Parameters<typeof Page>[0]): ReactNode {
  return (
    <Container component="main" size={440} py="10vh">
      <Page {...props} />
    </Container>
  );
}

export function SignInPage(): ReactNode {
  const { session } = useClient();
  const [step, setStep] = useState<'password' | 'forgot' | { email: string }>('password');
  const goTo = (next: typeof step, label: string): ReactNode => (
    <Button variant="subtle" onClick={() => setStep(next)}>
      {label}
    </Button>
  );
  const email = <Field name="email" label="Email" type="email" autoComplete="email" />;

  if (step === 'password') {
    return (
      <Doorway title="Sign in" about="The set-up console of Sales Agent Approval.">
        <Form
          key={step}
          schema={z.object({ email: Email, password: Password })}
          values={{ email: '', password: '' }}
          action="Sign in"
          extra={goTo('forgot', 'Forgot your password?')}
          onSubmit={(input) => session.signIn('auth.login', input)}
        >
          {email}
          <Field name="password" label="Password" type="password" autoComplete="current-password" />
        </Form>
      </Doorway>
    );
  }
  return (
    <Doorway
      title="Reset your password"
      about="A one-time code goes to your address, or to the server's terminal if it has no mail server set."
    >
      {step === 'forgot' ? (
        <Form
          key={step}
          schema={z.object({ email: Email })}
          values={{ email: '' }}
          action="Send a code"
          extra={goTo('password', 'Back')}
          onSubmit={(input) => session.callPublic('auth.requestCode', input).then(() => setStep(input))}
        >
          {email}
        </Form>
      ) : (
        <Form
          schema={z.object({ code: OneTimeCode, password: NewPassword })}
          values={{ code: '', password: '' }}
          action="Set password"
          extra={goTo('forgot', 'Back')}
          onSubmit={(input) => session.signIn('auth.resetPassword', { ...step, ...input })}
        >
          <Field name="code" label="One-time code" autoComplete="one-time-code" />
          <Field name="password" label="New password" type="password" autoComplete="new-password" />
        </Form>
      )}
    </Doorway>
  );
}
