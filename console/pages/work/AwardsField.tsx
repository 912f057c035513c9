import {
  CloseButton,
  Group,
  Input,
  NumberInput,
  ScrollArea,
  Select,
  Stack,
  Text,
} from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { pointsInRupees } from '../../../contract/points';
import type { Reply } from '../../../contract/routes';
import { MAX_AWARD_POINTS } from '../../../contract/work.rules';
import { call, refusalOf } from '../../api/client';
import { useRead } from '../../api/hooks';
import { useWords } from '../../i18n/useWords';
import { FileChooser, TABLE_TYPES } from '../../parts/FileChooser';
import { Failure, Notice } from '../../parts/Notice';

type Award = Reply<'POST /admin/award-lists'>['awards'][number];

/** A longer list came from a file, and is changed there. */
const EDITABLE = 50;

export const awardsIn = (value: string) => JSON.parse(value) as Award[];

interface Props {
  value: string;
  error: ReactNode;
  onChange: (value: string) => void;
}

export function AwardsField({ value, error, onChange }: Props) {
  const { t, number, rupees } = useWords();
  const awards = awardsIn(value);
  const set = (changed: Award[]) => onChange(JSON.stringify(changed));
  const [search, setSearch] = useState('');
  const [q] = useDebouncedValue(search, 200);
  const found =
    useRead('GET /admin/people', { query: { q, status: 'active', limit: 8 } }).data?.items ?? [];
  const pool = useRead('GET /admin/funding', { query: { limit: 1 } }).data?.pool;
  const reading = useMutation({
    mutationFn: (file: File) => call('POST /admin/award-lists', { file }),
    onSuccess: list => set(list.awards),
  });
  const refusal = refusalOf(reading.error);
  const total = awards.reduce((sum, { points }) => sum + points, 0);

  function add(email: string | null) {
    const person = found.find(each => each.email === email);
    if (person)
      set([
        ...awards,
        { email: person.email, name: person.name, points: awards.at(-1)?.points ?? 0 },
      ]);
  }

  return (
    <Stack gap="xs">
      <Group align="end" gap="xs">
        <Select
          label={t('award.add')}
          flex={1}
          searchable
          value={null}
          searchValue={search}
          onSearchChange={setSearch}
          onChange={add}
          data={found.flatMap(({ name, email }) =>
            awards.some(each => each.email === email)
              ? []
              : { value: email, label: `${name} (${email})` },
          )}
          filter={({ options }) => options}
          comboboxProps={{ withinPortal: false }}
        />
        <FileChooser
          label={t('award.file')}
          accept={TABLE_TYPES}
          loading={reading.isPending}
          onChoose={file => reading.mutate(file)}
        />
      </Group>
      <Input.Description>{t('award.fileHint')}</Input.Description>
      {refusal?.faults ? (
        <Notice tone="bad">
          <Text size="sm" lang="en" style={{ whiteSpace: 'pre-line' }}>
            {refusal.message}
          </Text>
        </Notice>
      ) : (
        <Failure error={reading.error} />
      )}
      <ScrollArea.Autosize mah={260}>
        {awards.slice(0, EDITABLE).map(award => (
          <Group key={award.email} gap="xs" py={4} wrap="nowrap">
            <Text size="sm" flex={1}>{`${award.name} (${award.email})`}</Text>
            <NumberInput
              aria-label={t('award.pointsOf', { name: award.name })}
              w={120}
              max={MAX_AWARD_POINTS}
              allowDecimal={false}
              allowNegative={false}
              hideControls
              value={award.points}
              onChange={points =>
                set(
                  awards.map(each => (each === award ? { ...each, points: Number(points) } : each)),
                )
              }
            />
            <CloseButton
              aria-label={t('award.remove', { name: award.name })}
              onClick={() => set(awards.filter(each => each !== award))}
            />
          </Group>
        ))}
      </ScrollArea.Autosize>
      {error && <Input.Error role="alert">{error}</Input.Error>}
      <Notice tone={pool !== undefined && total > pool ? 'waiting' : 'muted'}>
        {t('award.total', {
          people: number(awards.length),
          points: number(total),
          worth: rupees(pointsInRupees(total)),
        })}{' '}
        {pool !== undefined && t('award.left', { points: number(pool) })}
      </Notice>
    </Stack>
  );
}
