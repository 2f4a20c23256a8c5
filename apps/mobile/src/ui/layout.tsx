import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { MARGIN, RADIUS, useColors } from './theme';

type Props = ViewProps & { gap?: number; grow?: boolean };

const growing = { flex: 1, minWidth: 0 };

export function Stack({ gap = 12, grow, style, ...props }: Props): ReactNode {
  return <View style={[{ gap }, grow && growing, style]} {...props} />;
}

export function Inline({
  gap = 8,
  grow,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        {
          gap,
          flexDirection: 'row',
          alignItems: 'center',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          justifyContent: spread ? 'space-between' : 'flex-start',
        },
        grow && growing,
        style,
      ]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: Props): ReactNode {
  return (
    <Stack
      gap={8}
      style={[{ backgroundColor: useColors().surface, borderRadius: RADIUS, padding: 14 }, style]}
      {...props}
    />
  );
}

export function SectionHeader({ children, inset = MARGIN }: { children: string; inset?: number }): ReactNode {
  return (
    <Text
      size="detail"
      weight="600"
      color="muted"
      level={2}
      style={{ paddingHorizontal: inset, paddingTop: 16, paddingBottom: 4 }}
    >
      {children}
    </Text>
  );
}
