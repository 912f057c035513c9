import { Progress as Bar, Button, Group, Text } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { DateOrder, Progress } from '../../../contract/imports';
import type { ImportKind } from '../../../contract/imports.rules';
import { refusalOf, sendImport } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Failure, Notice } from '../../parts/Notice';
import { Outcome, Remarks } from './Outcome';

interface Props {
  kind: ImportKind;
  dates: DateOrder | undefined;
  source: string | undefined;
  /** A copy in memory, so that what is applied is what was tried. */
  file: File;
}

export function Refused({ error, retry }: { error: unknown; retry?: () => unknown }) {
  const { t } = useWords();
  const refusal = refusalOf(error);
  if (refusal?.error !== 'invalid_file') return <Failure error={error} retry={retry} />;
  const remarks = refusal.faults?.map(({ line, column, cause }) => ({
    line,
    reason: column ? `${column}: ${cause}` : cause,
  }));
  return remarks?.length ? (
    <Remarks tone="bad" title={t('error.invalid_file')} remarks={remarks} />
  ) : (
    <Notice tone="bad">
      {t('error.invalid_file')} <span lang="en">{refusal.message}</span>
    </Notice>
  );
}

/** One file's dry run, and then its import. */
export function Run({ kind, dates, source, file }: Props) {
  const { t } = useWords();
  const [progress, setProgress] = useState<Progress>();
  function send(dryRun: 'true' | 'false') {
    setProgress(undefined);
    return sendImport(
      { params: { kind }, query: { dryRun, dates, source, name: file.name }, file },
      setProgress,
    );
  }
  const trial = useQuery({
    queryKey: ['trial', useId()],
    queryFn: () => send('true'),
    staleTime: 'static',
    gcTime: 0,
  });
  const applying = useMutation({ mutationFn: () => send('false') });

  if (trial.isFetching || applying.isPending) {
    const label = t(`import.${progress?.phase ?? 'sending'}`);
    return (
      <div role="status">
        <Text size="sm">{label}</Text>
        <Bar
          aria-label={label}
          value={100 * (progress?.share ?? 1)}
          animated={progress?.share === undefined}
        />
      </div>
    );
  }
  if (!trial.data) return <Refused error={trial.error} retry={trial.refetch} />;
  const isNeeded = trial.data.added + trial.data.updated + (trial.data.waiting ?? 0) > 0;
  return (
    <>
      {applying.data ? (
        <Notice tone="good">{t('import.applied', { file: file.name })}</Notice>
      ) : (
        <Group justify="space-between">
          <Text fw={600} role="status">
            {t(isNeeded ? 'import.tried' : 'import.noChange', { file: file.name })}
          </Text>
          {isNeeded && <Button onClick={() => applying.mutate()}>{t('import.apply')}</Button>}
        </Group>
      )}
      <Refused error={applying.error} />
      <Outcome outcome={applying.data ?? trial.data} />
    </>
  );
}
