import { Checkbox, NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useWindowEvent } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { refusalOf } from '../api/client';
import { useWords } from '../i18n/useWords';
import { Dialog, type Close } from './Dialog';
import type { Option } from './Filters';
import { LogoField, useIsUploading } from './LogoField';

type Values = Record<string, string | boolean>;

/** A field that draws itself, and keeps its value as text. */
type Custom = (field: {
  value: string;
  error: ReactNode;
  onChange: (value: string) => void;
}) => ReactNode;

export interface Field<Name> {
  name: Name;
  label: string;
  hint?: string;
  required?: boolean;
  as?: 'email' | 'date' | 'lines' | 'check' | 'logo' | Option[] | Custom;
}

interface Props<Form extends Values> {
  title: string;
  /** For a form that does something, and is sent even if nothing in it was changed. */
  deed?: { action: string; hint: string };
  initial: Form;
  fields: Field<keyof Form & string>[];
  /** An edit sends only what was changed, so that it undoes nobody else's. A new record sends the key. */
  save: (form: { all: Form; changed: Partial<Form>; key: string }) => Promise<unknown>;
  onClose: Close;
}

/** The rules are the server's, which reads a form as it reads a file's row. */
export function FormDialog<Form extends Values>({
  title,
  deed,
  initial,
  fields,
  save,
  onClose,
}: Props<Form>) {
  const { t } = useWords();
  const form = useForm<Values>({ initialValues: initial });
  const [key] = useState(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  const isUploading = useIsUploading();
  const all = form.values as Form;
  const changed = Object.fromEntries(
    Object.entries(all).filter(([name, value]) => value !== initial[name]),
  ) as Partial<Form>;
  const isChanged = Object.keys(changed).length > 0;
  const saving = useMutation({
    mutationFn: () => save({ all, changed, key }),
    onSuccess: onClose,
    onError(error) {
      const faults = Object.entries(refusalOf(error)?.fields ?? {});
      form.setErrors(
        Object.fromEntries(
          faults.map(([name, cause]) => [
            name.split('/')[0] ?? name,
            <span lang="en">{cause}</span>,
          ]),
        ),
      );
    },
  });
  // In a long form, the field at fault may be out of sight.
  useEffect(() => {
    if (saving.error) document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }, [saving.error]);
  useWindowEvent('beforeunload', event => isChanged && event.preventDefault());

  function input({ name, label, hint, required, as }: Field<string>) {
    const shared = {
      label,
      description: hint,
      required,
      ...form.getInputProps(name, { type: as === 'check' ? 'checkbox' : 'input' }),
    };
    if (typeof as === 'function') {
      const onChange = (value: string) => form.setFieldValue(name, value);
      return (
        <div key={name}>{as({ value: String(all[name]), error: form.errors[name], onChange })}</div>
      );
    }
    if (Array.isArray(as)) return <NativeSelect key={name} {...shared} data={as} />;
    if (as === 'check') return <Checkbox key={name} {...shared} />;
    if (as === 'lines') return <Textarea key={name} {...shared} rows={3} resize="vertical" />;
    if (as === 'logo')
      return (
        <LogoField
          key={name}
          label={label}
          url={String(all[name])}
          onChange={url => form.setFieldValue(name, url)}
        />
      );
    return <TextInput key={name} {...shared} type={as} autoComplete="off" />;
  }

  return (
    <Dialog
      title={title}
      action={deed?.action ?? t('common.save')}
      isBusy={saving.isPending || isUploading}
      error={saving.error}
      onSubmit={isChanged || deed ? saving.mutate : onClose}
      onClose={() => (!isChanged || confirm(t('common.discard'))) && onClose()}
    >
      {deed?.hint}
      {fields.map(input)}
    </Dialog>
  );
}
