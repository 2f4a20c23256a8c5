import type { Entry } from '@approval/client';
import { useWorkspace } from '@approval/client/react';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button, Card, Icon, Inline, MARGIN, Sheet, Text, Touch, useColors } from '@/ui';

export function OfflineBanner(): ReactNode {
  const isOffline = useStore(useWorkspace().live.status, (status) => status === 'offline');
  const backgroundColor = useColors().warningTint;
  if (!isOffline) return null;
  return (
    <Inline role="alert" style={{ backgroundColor, paddingHorizontal: MARGIN, paddingVertical: 8 }}>
      <Icon name="wifiOff" size={16} color="warning" />
      <Text size="detail" weight="600" color="warning">
        You are offline. Decisions wait until you are back.
      </Text>
    </Inline>
  );
}

function typedText({ input }: Entry): string {
  if ('text' in input) return input.text;
  const { custom, ...values }: Record<string, unknown> = 'values' in input ? input.values : {};
  return Object.entries({ ...values, ...(custom as object) })
    .filter(([key, value]) => value !== null && typeof value !== 'object' && !key.endsWith('Id'))
    .map(([key, value]) => `${key}: ${value}`)
    .join('\n');
}

/** An edit that the server refused stays here, with what was typed, until the person lets it go. */
export function RefusedBanner(): ReactNode {
  const { outbox } = useWorkspace();
  const refused = useStore(outbox.entries).filter(({ refusal }) => refusal !== undefined);
  const [isOpen, setOpen] = useState(false);
  const backgroundColor = useColors().dangerTint;
  if (refused.length === 0) return null;
  const title = refused.length === 1 ? '1 change was not saved' : `${refused.length} changes were not saved`;
  return (
    <Inline role="alert" style={{ backgroundColor }}>
      <Touch onPress={() => setOpen(true)} style={{ flex: 1, paddingHorizontal: MARGIN }}>
        <Text size="detail" weight="600" color="danger" numberOfLines={2}>
          {title}: {refused[0]?.refusal}
        </Text>
      </Touch>
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {refused.map((entry) => (
            <Card key={entry.key}>
              <Text color="danger">{entry.refusal}</Text>
              <Text selectable>{typedText(entry)}</Text>
              <Inline gap={24}>
                <Button look="link" label="Try again" onPress={() => outbox.resend(entry)} />
                <Button look="link" tone="danger" label="Discard" onPress={() => outbox.discard(entry.key)} />
              </Inline>
            </Card>
          ))}
        </Sheet>
      )}
    </Inline>
  );
}
