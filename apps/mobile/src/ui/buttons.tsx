import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, TOUCH, type Tone, useColors } from './theme';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touch({
  style,
  disabled,
  ...props
}: Omit<PressableProps, 'style'> & { style?: ViewStyle }): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        {
          minHeight: TOUCH,
          minWidth: TOUCH,
          justifyContent: 'center',
          opacity: disabled || pressed ? 0.45 : 1,
        },
        style,
      ]}
      {...props}
    />
  );
}

type ButtonProps = {
  label: string;
  onPress(): void;
  /** `solid` is a screen's main action; `link` has no ground. */
  look?: 'solid' | 'soft' | 'link';
  tone?: Tone;
  icon?: IconName;
  disabled?: boolean;
  /** Its share of the row that it stands in. */
  grow?: number;
  /** For a screen reader, where the label alone is ambiguous. */
  spokenLabel?: string;
};

export function Button({
  label,
  look = 'soft',
  tone,
  icon,
  grow,
  spokenLabel,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const color = ({ solid: 'background', soft: tone ?? 'text', link: tone ?? 'accent' } as const)[look];
  const ground: ViewStyle =
    look === 'link'
      ? {}
      : {
          backgroundColor: colors[look === 'solid' ? (tone ?? 'accent') : 'surface'],
          borderRadius: RADIUS,
          minHeight: 50,
          paddingHorizontal: 14,
        };
  return (
    <Touch
      aria-label={spokenLabel}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        flexGrow: grow,
        maxWidth: '100%',
        ...ground,
      }}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text size={look === 'link' ? 'row' : 'body'} weight="600" color={color}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  icon,
  label,
  tone,
  onPress,
}: {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): void;
}): ReactNode {
  return (
    <Touch aria-label={label} onPress={onPress} style={{ alignItems: 'center' }}>
      <Icon name={icon} size={24} color={tone} />
    </Touch>
  );
}
