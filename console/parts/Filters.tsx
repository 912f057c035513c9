import { Group, NativeSelect, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { MAX_SEARCH_LENGTH } from '../../contract/rules';
import { useWords } from '../i18n/useWords';
import { useFilters } from './useFilters';

const TYPING_PAUSE_MS = 200;

export function Search() {
  const { t } = useWords();
  const filters = useFilters();
  const asked = filters.text('q');
  const [typed, setTyped] = useState({ text: asked, over: asked, sent: asked });
  // The address has changed. Unless that is an echo of the typing, the box follows it.
  if (typed.over !== asked)
    setTyped({ text: asked === typed.sent ? typed.text : asked, over: asked, sent: asked });
  const ask = useDebouncedCallback((q: string) => {
    setTyped(before => ({ ...before, sent: q }));
    filters.set({ q }, { replace: true });
  }, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={t('table.search')}
      placeholder={t('table.search')}
      maxLength={MAX_SEARCH_LENGTH}
      w={240}
      value={typed.text}
      onChange={({ target: { value: text } }) => {
        setTyped({ ...typed, text });
        ask(text);
      }}
    />
  );
}

export interface Option {
  value: string;
  label: string;
}

export function Filter({
  name,
  label,
  options,
}: {
  name: string;
  label: string;
  options: Option[];
}) {
  const { t } = useWords();
  const filters = useFilters();
  return (
    <NativeSelect
      aria-label={label}
      data={[{ value: '', label: t('table.any', { label }) }, ...options]}
      value={filters.text(name)}
      onChange={event => filters.set({ [name]: event.target.value })}
    />
  );
}

export function DayFilters() {
  const { t } = useWords();
  const filters = useFilters();
  return (['from', 'to'] as const).map(name => (
    <Group key={name} component="label" gap={6} fz="sm" wrap="nowrap">
      {t(`field.${name}`)}
      <TextInput
        type="date"
        defaultValue={filters.text(name)}
        onChange={event => filters.set({ [name]: event.target.value }, { replace: true })}
      />
    </Group>
  ));
}
