import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { DateInput, type DateInputProps } from '@/platform/date-input';
import { textSize } from '@/platform/host';
import { Touch } from './buttons';
import { Icon } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

function useInputStyle(): TextStyle {
  const colors = useColors();
  return {
    minHeight: 48,
    padding: 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: textSize(16),
  };
}

export function Input({ label, style, ...props }: TextInputProps & { label: string }): ReactNode {
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      style={[useInputStyle(), { textAlignVertical: props.multiline ? 'top' : 'center' }, style]}
      {...props}
    />
  );
}

export function DateField(props: Omit<DateInputProps, 'style'>): ReactNode {
  return <DateInput {...props} style={useInputStyle()} />;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string | null;
  onPress(): void;
}): ReactNode {
  const { color: _color, fontSize: _size, ...box } = useInputStyle();
  return (
    <Touch aria-label={`${label}: ${value ?? 'None'}`} onPress={onPress} style={box}>
      <Inline spread>
        <Text size="body" color={value ? 'text' : 'muted'}>
          {value ?? 'None'}
        </Text>
        <Icon name="chevronDown" />
      </Inline>
    </Touch>
  );
}

export function Labelled({
  label,
  error,
  children,
}: {
  label?: string;
  error?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={4}>
      {label && (
        <Text size="detail" weight="600" color="muted">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text role="alert" size="detail" color="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

type Bound<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...props
}: Bound<Values, Output> & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Input
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...{ ref: field.ref }}
        {...props}
      />
    </Labelled>
  );
}
