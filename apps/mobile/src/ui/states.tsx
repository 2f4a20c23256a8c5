import type { Result } from '@approval/client/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './buttons';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { MARGIN, useColors } from './theme';

export type EmptyProps = { icon: IconName; title: string; detail?: string; action?: ReactNode };

export function Empty({ icon, title, detail, action }: EmptyProps): ReactNode {
  return (
    <Stack gap={8} style={{ alignItems: 'center', paddingHorizontal: 32, paddingVertical: 48 }}>
      <Icon name={icon} size={36} />
      <Text size="body" weight="600" style={{ textAlign: 'center' }}>
        {title}
      </Text>
      {detail && (
        <Text color="muted" style={{ textAlign: 'center' }}>
          {detail}
        </Text>
      )}
      {action}
    </Stack>
  );
}

/** What stands in for a result that has not come: a skeleton, or what went wrong. */
export function Missing({ result: { error, retry } }: { result: Result<unknown> }): ReactNode {
  const bar = { height: 12, borderRadius: 6, backgroundColor: useColors().surface };
  if (error) {
    const action = error.isTemporary && <Button label="Retry" onPress={() => retry()} />;
    return (
      <Empty icon={error.status === 0 ? 'wifiOff' : 'triangleAlert'} title={error.message} action={action} />
    );
  }
  return (
    <View role="progressbar" aria-label="Loading">
      {[0, 1, 2, 3, 4].map((row) => (
        <Inline key={row} gap={12} style={{ padding: MARGIN }}>
          <View style={[bar, { width: 40, height: 40, borderRadius: 20 }]} />
          <Stack grow gap={8}>
            <View style={[bar, { width: '50%' }]} />
            <View style={[bar, { width: '85%' }]} />
          </Stack>
        </Inline>
      ))}
    </View>
  );
}
