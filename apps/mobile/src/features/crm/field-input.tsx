import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { type Link, RecordPicker } from '@/features/records';
import { Button, Chips, DateField, Input, Labelled, SwitchRow } from '@/ui';
import type { FormField, FormValues } from './form-fields';

const address = { autoCapitalize: 'none', autoCorrect: false } as const;

const keypads: Record<string, TextInputProps> = {
  email: { ...address, inputMode: 'email' },
  domain: { ...address, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  timeZone: { ...address, placeholder: 'Europe/Berlin' },
  currency: { autoCapitalize: 'characters', placeholder: 'EUR' },
};

/** A date field is a day with no zone, so it is read and written as local time. */
export function toDay(value: unknown): Date | null {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) ? parseISO(value) : null;
}

export function FieldInput({
  control,
  field,
}: {
  control: Control<FormValues>;
  field: FormField;
}): ReactNode {
  const { label, type, required } = field;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: field.name });

  function input(): ReactNode {
    switch (type) {
      case 'checkbox':
        return <SwitchRow label={label} value={value === true} onChange={onChange} />;
      case 'select':
        return (
          <Chips
            label={label}
            options={(field.options ?? []).map((option) => ({ value: option, label: option }))}
            value={value}
            onChange={(option) => onChange(option === value ? '' : option)}
          />
        );
      case 'date':
        return (
          <>
            <DateField
              label={label}
              withTime={false}
              value={toDay(value)}
              onChange={(day) => onChange(day ? lightFormat(day, 'yyyy-MM-dd') : '')}
            />
            {value !== '' && (
              <Button look="link" label="Clear" spokenLabel={`Clear ${label}`} onPress={() => onChange('')} />
            )}
          </>
        );
      case 'company':
      case 'contact':
        return <RecordPicker label={label} entity={type} value={value as Link | null} onChange={onChange} />;
      default:
        // iOS's decimal pad has no minus.
        return (
          <Input
            label={label}
            value={String(value ?? '')}
            onChangeText={onChange}
            {...(type === 'number' ? { keyboardType: 'numbers-and-punctuation' } : keypads[field.path])}
          />
        );
    }
  }

  return (
    <Labelled
      label={type === 'checkbox' ? undefined : `${label}${required ? ' (required)' : ''}`}
      error={fieldState.error?.message}
    >
      {input()}
    </Labelled>
  );
}
