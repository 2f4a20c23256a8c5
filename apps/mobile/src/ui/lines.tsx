import type { ReactNode } from 'react';
import { Text } from './text';
import { formatAge, useNow } from './time';

export function Person({
  name,
  about,
  lines = 1,
}: {
  name: string;
  about?: string | null;
  lines?: number;
}): ReactNode {
  return (
    <Text weight="600" numberOfLines={lines}>
      {name}
      {about ? (
        <Text color="muted" style={{ fontWeight: '400' }}>
          {` ${about}`}
        </Text>
      ) : null}
    </Text>
  );
}

export function Detail({ children, lines }: { children: ReactNode; lines?: number }): ReactNode {
  return (
    <Text size="detail" color="muted" numberOfLines={lines}>
      {children}
    </Text>
  );
}

export function Age({ since }: { since: string }): ReactNode {
  return (
    <Text size="detail" color="muted" style={{ flexShrink: 0 }}>
      {formatAge(since, useNow())}
    </Text>
  );
}
