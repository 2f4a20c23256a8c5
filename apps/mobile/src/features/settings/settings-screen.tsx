import { useCall, useSession, useWorkspace } from '@approval/client/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { SignOutButton } from '@/features/auth';
import { askPermission, usePermission } from '@/features/notifications';
import { isBrowser } from '@/platform/host';
import { type Preferences, usePreferences } from '@/platform/preferences';
import { Button, Card, Detail, Inline, Notice, Screen, SectionHeader, Stack, SwitchRow, Text } from '@/ui';

export function SettingsScreen(): ReactNode {
  const { user, serverUrl } = useSession();
  const { workspaceId } = useWorkspace();
  const workspace = useCall('workspaces.get', { workspaceId }).data;
  const preferences = usePreferences();
  const permission = usePermission();
  const bind = (key: keyof Preferences) => ({
    value: preferences[key],
    onChange: (value: boolean) => usePreferences.setState({ [key]: value }),
  });

  return (
    <Screen title="Settings" back="Back">
      <Card>
        <Inline spread wrap>
          <Stack gap={0} style={{ flexShrink: 1 }}>
            <Text size="body" weight="600">
              {workspace?.name}
            </Text>
            <Detail>{user?.email}</Detail>
          </Stack>
          <Button
            look="link"
            label="Change"
            spokenLabel="Change workspace"
            onPress={() => router.push('/workspaces')}
          />
        </Inline>
      </Card>

      <SectionHeader inset={0}>Notifications</SectionHeader>
      {permission === 'denied' && (
        <Notice
          title="Reminders are off in system settings"
          detail="Tasks still save. Allow notifications there to be told of anything."
        />
      )}
      {permission === 'undetermined' && (
        <Button tone="accent" label="Allow notifications" onPress={askPermission} />
      )}
      <Card>
        <SwitchRow label="New pending drafts" {...bind('drafts')} />
        <SwitchRow label="Replies" {...bind('replies')} />
        <SwitchRow
          label="Task reminders"
          detail={isBrowser ? 'In a browser, reminders need the app open.' : undefined}
          {...bind('reminders')}
        />
      </Card>

      <SectionHeader inset={0}>Approving</SectionHeader>
      <Card>
        <SwitchRow
          label="Approve and next"
          detail="After a decision, open the next draft, not the list."
          {...bind('approveAndNext')}
        />
      </Card>

      <SectionHeader inset={0}>Set-up</SectionHeader>
      <Card style={{ alignItems: 'flex-start' }}>
        <Text color="muted">Agents, mailboxes and custom fields are set up in the web app.</Text>
        <Button
          look="link"
          icon="externalLink"
          label="Open the web app"
          onPress={() => Linking.openURL(`${serverUrl}/console`)}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
