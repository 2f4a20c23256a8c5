import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactNode } from 'react';
import type { DateInputProps } from './date-input';

export function DateInput({ label, value, withTime, style, onChange }: DateInputProps): ReactNode {
  return (
    <input
      aria-label={label}
      type={withTime ? 'datetime-local' : 'date'}
      max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
      value={value ? lightFormat(value, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd') : ''}
      onChange={({ target }) => onChange(target.value ? parseISO(target.value) : null)}
      style={{
        ...(style as CSSProperties),
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        fontFamily: 'system-ui',
      }}
    />
  );
}
