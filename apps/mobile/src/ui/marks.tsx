import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, type Tone, useColors } from './theme';

export function Pill({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <Inline
      gap={4}
      style={{
        backgroundColor: useColors()[`${tone}Tint`],
        borderRadius: 10,
        paddingHorizontal: 8,
        paddingVertical: 1,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text size="detail" weight="600" color={tone}>
        {label}
      </Text>
    </Inline>
  );
}

export function Avatar({ name, icon }: { name: string; icon?: IconName }): ReactNode {
  const colors = useColors();
  const initials = name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 40,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accentTint,
      }}
    >
      {icon ? (
        <Icon name={icon} color="accent" />
      ) : (
        <NativeText
          allowFontScaling={false}
          style={{ color: colors.accent, fontSize: 14, fontWeight: '600' }}
        >
          {initials}
        </NativeText>
      )}
    </View>
  );
}

type NoticeProps = {
  title: string;
  detail?: string | null;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
};

export function Notice({
  title,
  detail,
  tone = 'warning',
  icon = 'triangleAlert',
  children,
}: NoticeProps): ReactNode {
  return (
    <Inline
      gap={10}
      style={{
        backgroundColor: useColors()[`${tone}Tint`],
        borderRadius: RADIUS,
        padding: 12,
        alignItems: 'flex-start',
      }}
    >
      <Icon name={icon} size={18} color={tone} />
      <Stack grow gap={4}>
        <Text color={tone} weight="500">
          {title}
        </Text>
        {detail ? <Text color={tone}>{detail}</Text> : null}
        {children}
      </Stack>
    </Inline>
  );
}
