import { Group, NativeSelect, Paper, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { IMPORT_TOTALS, kindsFor } from '../../../contract/imports.rules';
import { useRead } from '../../api/hooks';
import { useSession } from '../../api/session';
import { useWords } from '../../i18n/useWords';
import { FileChooser, TABLE_TYPES } from '../../parts/FileChooser';
import { Failure } from '../../parts/Notice';
import { Heading } from '../../parts/Page';
import { Table, type RowOf } from '../../parts/Table';
import { useFilters } from '../../parts/useFilters';
import { copyOf } from './copyOf';
import { Run } from './Run';
import { SourceChoice, useSources } from './SourceChoice';

const DATE_ORDERS = ['dmy', 'mdy'] as const;
const COUNTS = ['added', 'updated', 'skipped'] as const;
type Row = RowOf<'GET /admin/imports'>;

export function ImportsPage() {
  const { t, options, actor } = useWords();
  const filters = useFilters();
  const role = useSession()?.user.role ?? 'admin';
  const kinds = kindsFor(role);
  const kind = filters.oneOf('kind', kinds) ?? kinds[0] ?? 'people';
  const dates = filters.oneOf('dates', DATE_ORDERS);
  const columns = useRead('GET /admin/file-kinds', {})
    .data?.items.find(each => each.kind === kind)
    ?.columns.map(({ name, isNeeded }) => (isNeeded ? name : `(${name})`))
    .join(', ');
  const { chosen: source } = useSources(kind, role !== 'admin');
  const chosen = useMutation({ mutationFn: copyOf });

  function choose(file: File | undefined) {
    if (file) chosen.mutate(file);
  }

  return (
    <>
      <Heading title={t('page.imports')} hint={t('hint.imports')} />
      <Group align="end">
        <NativeSelect
          label={t('import.kind')}
          data={options('file', kinds)}
          value={kind}
          onChange={event => filters.set({ kind: event.target.value })}
        />
        {role !== 'admin' && (
          <NativeSelect
            label={t('import.dates')}
            data={[{ value: '', label: t('dates.auto') }, ...options('dates', DATE_ORDERS)]}
            value={dates ?? ''}
            onChange={event => filters.set({ dates: event.target.value })}
          />
        )}
        {role !== 'admin' && <SourceChoice kind={kind} />}
      </Group>
      <Paper
        className="drop"
        p="lg"
        onDragOver={event => event.preventDefault()}
        onDrop={event => {
          event.preventDefault();
          choose(event.dataTransfer.files[0]);
        }}
      >
        <Stack align="center" ta="center" gap="xs">
          <Text>{t('import.drop')}</Text>
          <FileChooser label={t('import.choose')} accept={TABLE_TYPES} onChoose={choose} />
          {columns && !source && (
            <Text size="sm" c="dimmed">
              {t('import.columns', { columns })}
            </Text>
          )}
        </Stack>
      </Paper>
      <Failure error={chosen.error} />
      {chosen.data && (
        <Run
          key={`${chosen.submittedAt} ${kind} ${dates ?? ''} ${JSON.stringify(source)}`}
          kind={kind}
          dates={dates}
          source={source?.name}
          file={chosen.data}
        />
      )}

      <Title order={2} mt="md">
        {t('import.history')}
      </Title>
      <Table
        route="GET /admin/imports"
        input={{}}
        name={t('import.history')}
        first={['createdAt', 'desc']}
        empty={t('empty.history')}
        columns={[
          { label: t('field.when'), sort: 'createdAt', as: 'moment', value: row => row.createdAt },
          { label: t('field.who'), value: actor },
          { label: t('field.kind'), value: row => t(`file.${row.imported.kind}`) },
          { label: t('import.file'), value: row => row.subject },
          ...COUNTS.map(count => ({
            label: t(`import.${count}`),
            as: 'number' as const,
            value: (row: Row) => row.imported[count],
          })),
          ...(role === 'admin' ? [] : IMPORT_TOTALS).map(total => ({
            label: t(`total.${total}`),
            isDetail: true,
            value: (row: Row) => row.imported.rupees?.[total],
          })),
        ]}
      />
    </>
  );
}
