import type { CallError } from '@approval/client';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  Alert,
  Button,
  Checkbox,
  Group,
  NativeSelect,
  NumberInput,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { ReactNode } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  FormProvider,
  type Path,
  useController,
  useForm,
} from 'react-hook-form';
import type { ZodType } from 'zod';

type FormProps<Input, Output> = {
  schema: ZodType<Output, Input>;
  values: NoInfer<DefaultValues<Input>>;
  action: string;
  onSubmit(values: Output): Promise<unknown>;
  /** Beside the main button. */
  extra?: ReactNode;
  children: ReactNode | ((values: Input) => ReactNode);
};

/** Checks with the server's own schema, and puts the server's refusals beside their fields. */
export function Form<Input extends FieldValues, Output extends FieldValues>({
  schema,
  values,
  action,
  onSubmit,
  extra,
  children,
}: FormProps<Input, Output>): ReactNode {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues: values });
  const { errors, isSubmitting } = form.formState;
  const submit = form.handleSubmit((valid) =>
    onSubmit(valid).catch(({ message, data }: CallError) => {
      const named = Object.entries(data?.fields ?? {}).filter(([name]) => name in values);
      for (const [name, problem] of named) form.setError(name as Path<Input>, { message: problem });
      if (named.length === 0) form.setError('root', { message });
    }),
  );
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <Stack gap="sm">
          {typeof children === 'function' ? children(form.watch()) : children}
          {errors.root && <Alert color="red">{errors.root.message}</Alert>}
          <Group gap="xs">
            <Button type="submit" loading={isSubmitting}>
              {action}
            </Button>
            {extra}
          </Group>
        </Stack>
      </form>
    </FormProvider>
  );
}

type FieldProps = {
  name: string;
  label: string;
  description?: string;
  placeholder?: string;
  /** `lines` is a list of texts, one on each line. */
  type?: 'text' | 'email' | 'password' | 'number' | 'long' | 'lines' | 'checkbox';
  options?: (string | { value: string; label: string })[];
  autoComplete?: string;
};

export function Field({ name, type = 'text', options, ...words }: FieldProps): ReactNode {
  const {
    field: { value, ...field },
    fieldState,
  } = useController({ name });
  // A list's errors sit on its items.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  const common = { ...words, ...field, error };
  if (options) return <NativeSelect {...common} value={value} data={options} />;
  if (type === 'checkbox') return <Checkbox {...common} checked={value} />;
  if (type === 'number') return <NumberInput {...common} value={value} hideControls />;
  if (type === 'long') return <Textarea {...common} value={value} autosize minRows={3} />;
  if (type === 'lines') {
    const toList = (text: string): string[] =>
      text
        .split('\n')
        .map((item) => item.trim())
        .filter(Boolean);
    return (
      <Textarea
        {...common}
        defaultValue={value?.join('\n')}
        onChange={({ target }) => field.onChange(toList(target.value))}
        autosize
        minRows={2}
      />
    );
  }
  return <TextInput {...common} value={value ?? ''} type={type} />;
}
