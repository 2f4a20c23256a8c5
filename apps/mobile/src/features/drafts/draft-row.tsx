import type { WorkspaceClient } from '@approval/client';
import { useIsOnline, useWorkspace } from '@approval/client/react';
import { type Draft, markdownToText } from '@approval/domain';
import { router } from 'expo-router';
import { memo, type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tick } from '@/platform/host';
import { Age, Avatar, Detail, Icon, Inline, Person, rowPadding, Stack, Text, useColors } from '@/ui';
import { decide, stopsOf } from './decide';
import { DraftPill } from './draft-pill';

const SWIPE_POINTS = 72;

export function openDraft({ id }: Draft): void {
  router.push(`/drafts/${id}`);
}

/** Deciding without opening. A draft with a stop flag opens at the problem instead. Returns whether it was decided. */
export function decideFromList(
  workspace: WorkspaceClient,
  draft: Draft,
  action: 'approve' | 'reject',
): boolean {
  const isStopped = action === 'approve' && stopsOf(draft).length > 0;
  if (isStopped) openDraft(draft);
  else decide(workspace, draft, { action });
  return !isStopped;
}

function Underlay({ action }: { action: 'approve' | 'reject' }): ReactNode {
  const isApproval = action === 'approve';
  const ground = {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    backgroundColor: useColors()[isApproval ? 'success' : 'danger'],
  } as const;
  return (
    <View aria-hidden style={[ground, { alignItems: isApproval ? 'flex-start' : 'flex-end' }]}>
      <Stack gap={2} style={{ alignItems: 'center' }}>
        {isApproval && <Icon name="check" size={24} color="background" />}
        <Text size="detail" weight="700" color="background">
          {isApproval ? 'Approve' : 'Reject'}
        </Text>
      </Stack>
    </View>
  );
}

function snippetOf(body: string): string {
  return markdownToText(body.slice(0, 300))
    .replace(/^.{0,40},\n+/, '')
    .replace(/\s+/g, ' ');
}

export const DraftRow = memo(function DraftRow({
  draft,
  isSelected,
}: {
  draft: Draft;
  isSelected: boolean;
}): ReactNode {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // The version under the finger when the swipe began. On the web, the end of a drag also counts as a click.
  const dragged = useRef<Draft | null>(null);

  function finishSwipe(direction: string): void {
    tick();
    const shown = dragged.current ?? draft;
    if (
      !decideFromList(workspace, shown, direction === 'right' ? 'approve' : 'reject') ||
      shown.version !== draft.version
    )
      swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isOnline}
      leftThreshold={SWIPE_POINTS}
      rightThreshold={SWIPE_POINTS}
      renderLeftActions={() => <Underlay action="approve" />}
      renderRightActions={() => <Underlay action="reject" />}
      onSwipeableOpenStartDrag={() => {
        dragged.current = draft;
      }}
      onSwipeableWillOpen={finishSwipe}
    >
      <Pressable
        role="button"
        onPressIn={() => {
          dragged.current = null;
        }}
        onPress={() => dragged.current || openDraft(draft)}
        accessibilityActions={
          isOnline
            ? [
                { name: 'approve', label: 'Approve' },
                { name: 'reject', label: 'Reject' },
              ]
            : []
        }
        onAccessibilityAction={({ nativeEvent }) =>
          decideFromList(workspace, draft, nativeEvent.actionName as 'approve' | 'reject')
        }
        style={({ pressed }) => [
          rowPadding,
          {
            borderBottomWidth: 1,
            borderColor: colors.line,
            backgroundColor: pressed || isSelected ? colors.surface : colors.background,
          },
        ]}
      >
        <Inline gap={12} style={{ alignItems: 'flex-start' }}>
          <Avatar name={draft.contactName} />
          <Stack grow gap={1}>
            <Inline spread>
              <Person name={draft.contactName} about={draft.companyName} />
              <Age since={draft.createdAt} />
            </Inline>
            <Text weight="500" numberOfLines={1}>
              {draft.subject}
            </Text>
            <Text color="muted" numberOfLines={1}>
              {draft.notice ?? snippetOf(draft.body)}
            </Text>
            <Inline spread wrap gap={2} style={{ marginTop: 2 }}>
              <Inline gap={4} style={{ maxWidth: '100%' }}>
                <Icon name="bot" size={14} />
                <Detail lines={1}>{draft.agentName}</Detail>
              </Inline>
              <DraftPill draft={draft} />
            </Inline>
          </Stack>
        </Inline>
      </Pressable>
    </Swipeable>
  );
});
