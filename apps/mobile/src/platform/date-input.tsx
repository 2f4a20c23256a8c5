import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, type TextStyle, View } from 'react-native';

export type DateInputProps = {
  label: string;
  value: Date | null;
  withTime: boolean;
  style: TextStyle;
  onChange(value: Date | null): void;
};

export function DateInput({ label, value, withTime, style, onChange }: DateInputProps): ReactNode {
  if (Platform.OS === 'ios' && value) {
    return (
      <View style={{ alignItems: 'flex-start' }}>
        <DateTimePicker
          accessibilityLabel={label}
          value={value}
          mode={withTime ? 'datetime' : 'date'}
          onValueChange={(_, date) => onChange(date)}
        />
      </View>
    );
  }

  // Android has a dialog for the day and another for the time.
  function pick(from: Date, mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      value: from,
      mode,
      onValueChange: (_, date) => (withTime && mode === 'date' ? pick(date, 'time') : onChange(date)),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => (Platform.OS === 'ios' ? onChange(new Date()) : pick(value ?? new Date(), 'date'))}
    >
      <Text style={style}>
        {value?.toLocaleString(undefined, {
          dateStyle: 'medium',
          timeStyle: withTime ? 'short' : undefined,
        }) ?? 'Choose a date'}
      </Text>
    </Pressable>
  );
}
