import { useWorkspace } from '@approval/client/react';
import {
  ALREADY_HANDLED,
  type Draft,
  type DraftEmail,
  describeDecision,
  type Flag,
  whatChanged,
} from '@approval/domain';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Card, Detail, formatWhen, Notice, Stack, Text, useColors } from '@/ui';

export function FlagNotices({ flags }: { flags: Flag[] }): ReactNode {
  const levels = new Map(flags.map(({ message, level }) => [message, level]));
  return [...levels].map(([message, level]) => (
    <Notice key={message} tone={level === 'stop' ? 'danger' : 'warning'} title={message} />
  ));
}

/** What became of a draft that is no longer pending. */
export function OutcomeNotice({ draft, wasPending }: { draft: Draft; wasPending: boolean }): ReactNode {
  const decision = describeDecision(draft, useWorkspace().userId);
  if (draft.status === 'failed')
    return (
      <Notice
        tone="danger"
        title={draft.deliveryUnknown ? 'This email may have been delivered' : 'This email was not sent'}
        detail={draft.failReason}
      />
    );
  if (!decision) return <Notice title="This email will not be sent" detail={draft.rejectReason} />;
  if (wasPending) return <Notice tone="accent" icon="users" title={ALREADY_HANDLED} detail={decision} />;
  return (
    <Notice
      tone="accent"
      icon="check"
      title={decision}
      detail={draft.sentAt ? `Sent ${formatWhen(draft.sentAt)}` : draft.rejectReason}
    />
  );
}

const partNames: Record<keyof DraftEmail, string> = {
  toEmail: 'To',
  fromName: 'From',
  fromEmail: 'From address',
  subject: 'Subject',
  body: 'Body',
  signature: 'Signature',
  footer: 'Footer',
};

/** Why a draft is back, and only what differs from the one the person last saw. */
export function SecondLook({ draft }: { draft: Draft }): ReactNode {
  const colors = useColors();
  const { notice, previous } = draft;
  if (!notice) return null;
  const parts = (Object.keys(partNames) as (keyof DraftEmail)[]).filter(
    (part) => previous && previous[part] !== draft[part],
  );
  const looks = {
    added: { color: colors.success, backgroundColor: colors.successTint, textDecorationLine: 'underline' },
    removed: { color: colors.danger, backgroundColor: colors.dangerTint, textDecorationLine: 'line-through' },
  } as const;
  return (
    <>
      <Notice
        icon="reply"
        title={notice}
        detail={previous && parts.length === 0 ? 'The email itself has not changed.' : null}
      />
      {previous && parts.length > 0 && (
        <Card>
          <Text weight="600">What changed</Text>
          {parts.map((part) => (
            <Stack key={part} gap={2}>
              <Detail>{partNames[part]}</Detail>
              <Text>
                {whatChanged(previous[part], draft[part])
                  .map((piece, place) => ({ ...piece, place }))
                  .map(({ text, change, place }) => (
                    <NativeText key={place} style={change && looks[change]}>
                      {text}
                    </NativeText>
                  ))}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}

export function LastReply({ draft: { lastReply, contactName } }: { draft: Draft }): ReactNode {
  if (!lastReply) return null;
  return (
    <Card gap={4}>
      <Detail>
        {contactName} wrote, {formatWhen(lastReply.receivedAt)}
      </Detail>
      <Text selectable size="body">
        {lastReply.text}
      </Text>
    </Card>
  );
}
