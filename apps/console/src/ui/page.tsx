import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

type Props = { title: string; about?: ReactNode; actions?: ReactNode; children?: ReactNode };

function Head({ title, about, actions, order }: Props & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start">
      <Stack gap={2} flex="1 1 16rem">
        <Title order={order}>{title}</Title>
        {about && (
          <Text c="dimmed" size="sm">
            {about}
          </Text>
        )}
      </Stack>
      <Group gap="xs">{actions}</Group>
    </Group>
  );
}

export function Page({ children, ...head }: Props): ReactNode {
  return (
    <Stack maw={1000} mx="auto">
      <Head {...head} order={1} />
      {children}
    </Stack>
  );
}

export function Section({ children, ...head }: Props): ReactNode {
  return (
    <Card withBorder bg="transparent" radius="lg">
      <Stack gap="sm">
        <Head {...head} order={2} />
        {children}
      </Stack>
    </Card>
  );
}

export function formatTime(time: string): string {
  return new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}
