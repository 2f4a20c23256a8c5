import { useCall, useWorkspace } from '@approval/client/react';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePendingCount } from '@/features/drafts';
import { Icon, Inline, Touch, useColors } from '@/ui';

const tabs = [
  { name: 'index', title: 'Approvals', icon: 'inbox' },
  { name: 'agents', title: 'Agents', icon: 'bot' },
  { name: 'crm', title: 'CRM', icon: 'users' },
  { name: 'tasks', title: 'Tasks', icon: 'circleCheck' },
  { name: 'mail', title: 'Mail', icon: 'mail' },
] as const;

/** As in the system's own tab bars, these labels keep their size when text is enlarged. */
function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const { workspaceId } = useWorkspace();
  const badges: Record<string, number | undefined> = {
    index: usePendingCount(),
    mail: useCall('workspaces.counts', { workspaceId }).data?.unread,
  };
  return (
    <View
      role="navigation"
      style={{
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.background,
        paddingBottom: useSafeAreaInsets().bottom,
      }}
    >
      <Inline role="tablist" gap={0}>
        {tabs.map(({ name, title, icon }) => {
          const isChosen = state.routes[state.index]?.name === name;
          const color = isChosen ? 'accent' : 'muted';
          const count = badges[name];
          const badge = {
            position: 'absolute',
            top: 4,
            left: '54%',
            minWidth: 18,
            borderRadius: 9,
            paddingHorizontal: 5,
            overflow: 'hidden',
            textAlign: 'center',
          } as const;
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={isChosen}
              onPress={() => navigateToTab(state.routes.find((route) => route.name === name)?.key ?? name)}
              style={{ flex: 1, height: 58, alignItems: 'center', gap: 2 }}
            >
              <Icon name={icon} size={24} color={color} />
              <NativeText
                allowFontScaling={false}
                style={{ fontSize: 11, fontWeight: '600', color: colors[color] }}
              >
                {title}
              </NativeText>
              {count ? (
                <NativeText
                  allowFontScaling={false}
                  style={[
                    badge,
                    {
                      fontSize: 11,
                      lineHeight: 18,
                      fontWeight: '700',
                      color: colors.background,
                      backgroundColor: colors[name === 'mail' ? 'accent' : 'danger'],
                    },
                  ]}
                >
                  {count}
                </NativeText>
              ) : null}
            </Touch>
          );
        })}
      </Inline>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
