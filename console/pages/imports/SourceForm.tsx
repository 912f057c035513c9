import { NativeSelect, Stack } from '@mantine/core';
import type { ChangeEvent, ReactNode } from 'react';
import { statusesOf, type ImportKind } from '../../../contract/imports.rules';
import type { Reply } from '../../../contract/routes';
import type { Mapping } from '../../../contract/sources';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import type { Close } from '../../parts/Dialog';
import { FormDialog } from '../../parts/FormDialog';

type Pairs = Record<string, string>;
type Layout = Pick<Mapping, 'columns' | 'statuses'>;

interface Props {
  kind: ImportKind;
  ours: Reply<'GET /admin/file-kinds'>['items'][number]['columns'];
  sample: Reply<'POST /admin/samples'>['columns'];
  /** The layout that is being mapped again. */
  saved: Mapping | undefined;
  onSaved: (name: string) => void;
  onClose: Close;
}

const bare = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

export function SourceForm({ kind, ours, sample, saved, onSaved, onClose }: Props) {
  const { t, options } = useWords();
  const statuses = statusesOf(kind);
  const guess = (name: string) =>
    sample.find(({ header }) => bare(header) === bare(saved?.columns[name] ?? name))?.header ?? '';
  const layout: Layout = {
    columns: Object.fromEntries(ours.map(({ name }) => [name, guess(name)])),
    statuses: saved?.statuses ?? {},
  };
  const headers = sample.map(({ header, values: [first] }) => ({
    value: header,
    label: first ? `${header} (${first.slice(0, 30)})` : header,
  }));

  function layoutField({
    value,
    error,
    onChange,
  }: {
    value: string;
    error: ReactNode;
    onChange: (value: string) => void;
  }) {
    const now = JSON.parse(value) as Layout;
    const select = (part: keyof Layout, key: string) => ({
      value: now[part][key] ?? '',
      onChange: ({ target }: ChangeEvent<HTMLSelectElement>) =>
        onChange(JSON.stringify({ ...now, [part]: { ...now[part], [key]: target.value } })),
    });
    const words = sample.find(({ header }) => header === now.columns.status)?.values ?? [];
    return (
      <Stack gap="xs">
        {ours.map(({ name, isNeeded }, at) => (
          <NativeSelect
            key={name}
            label={name}
            required={isNeeded && name !== 'status'}
            error={at === 0 && error}
            data={[{ value: '', label: t('source.unread') }, ...headers]}
            {...select('columns', name)}
          />
        ))}
        {words.map(word => (
          <NativeSelect
            key={word}
            label={t('source.word', { word })}
            data={[{ value: '', label: t('source.asWritten') }, ...statuses]}
            {...select('statuses', word)}
          />
        ))}
      </Stack>
    );
  }

  const hasStatus = ours.some(({ name }) => name === 'status');
  return (
    <FormDialog
      title={t('source.map')}
      deed={{ action: t('common.save'), hint: t('source.hint') }}
      initial={{
        name: saved?.name ?? '',
        columns: JSON.stringify(layout),
        defaultStatus: saved?.defaultStatus ?? '',
        dates: saved?.dates ?? '',
      }}
      fields={[
        { name: 'name', label: t('field.name'), hint: t('source.nameHint'), required: true },
        { name: 'columns', label: t('source.title'), as: layoutField },
        ...(hasStatus
          ? [
              {
                name: 'defaultStatus' as const,
                label: t('source.default'),
                as: [
                  { value: '', label: t('source.noDefault') },
                  ...statuses.map(value => ({ value, label: value })),
                ],
              },
            ]
          : []),
        {
          name: 'dates',
          label: t('import.dates'),
          as: [{ value: '', label: t('dates.auto') }, ...options('dates', ['dmy', 'mdy'])],
        },
      ]}
      save={async ({ all: { name, columns: text, defaultStatus, dates } }) => {
        const { columns, statuses: meanings } = JSON.parse(text) as Layout;
        const given: Pairs = Object.fromEntries(
          Object.entries(meanings).filter(([, status]) => status),
        );
        await call('POST /admin/sources', {
          body: {
            name,
            kind,
            columns,
            statuses: given,
            defaultStatus,
            dates: (dates || null) as Mapping['dates'],
          },
        });
        onSaved(name.trim());
      }}
      onClose={onClose}
    />
  );
}
