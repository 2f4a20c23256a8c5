import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from './buttons';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

export type Option<Value> = { value: Value; label: string };
type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <Inline
      role="tablist"
      aria-label={label}
      wrap
      gap={0}
      style={{ backgroundColor: colors.surface, borderRadius: RADIUS }}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const look = {
          flexGrow: 1,
          alignItems: 'center',
          paddingHorizontal: 8,
          borderRadius: RADIUS,
          borderWidth: 3,
          borderColor: colors.surface,
        } as const;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={{ ...look, backgroundColor: isChosen ? colors.raised : undefined }}
          >
            <Text weight="600" color={isChosen ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Inline>
  );
}

export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <Inline role="radiogroup" aria-label={label} wrap style={{ rowGap: 0 }}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const look = {
          borderColor: colors[isChosen ? 'accent' : 'line'],
          backgroundColor: isChosen ? colors.accentTint : undefined,
        };
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={{ maxWidth: '100%' }}
          >
            <View
              style={[look, { borderWidth: 1, borderRadius: 18, paddingHorizontal: 14, paddingVertical: 7 }]}
            >
              <Text weight="600" color={isChosen ? 'accent' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </Inline>
  );
}

type SwitchProps = { label: string; value: boolean; disabled?: boolean; onChange(value: boolean): void };

export function Switch({
  label,
  value,
  disabled,
  onChange,
  children,
}: SwitchProps & { children?: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Touch
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Inline gap={12}>
        {children}
        <View
          style={{
            width: 46,
            padding: 3,
            borderRadius: 14,
            backgroundColor: colors[value ? 'success' : 'muted'],
            alignItems: value ? 'flex-end' : 'flex-start',
          }}
        >
          <View style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: colors.background }} />
        </View>
      </Inline>
    </Touch>
  );
}

export function SwitchRow({ detail, ...props }: SwitchProps & { detail?: string }): ReactNode {
  return (
    <Switch {...props}>
      <Stack grow gap={0}>
        <Text size="body">{props.label}</Text>
        {detail && (
          <Text size="detail" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
    </Switch>
  );
}
