import {
  Button,
  Flex,
  Table as Grid,
  Group,
  Paper,
  Stack,
  Text,
  UnstyledButton,
  VisuallyHidden,
} from '@mantine/core';
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { daysFromToday } from '../../contract/calendar';
import type { Input, QueryOf, Reply, RouteName } from '../../contract/routes';
import { MAX_PAGE_SIZE } from '../../contract/rules';
import type { Page } from '../../contract/shared';
import { call } from '../api/client';
import { useWords } from '../i18n/useWords';
import { download, toCsv, type Cell } from './csv';
import { Search } from './Filters';
import { Failure } from './Notice';
import { Loading } from './Page';
import { useFilters } from './useFilters';
import { useSelection } from './useSelection';

const ROWS = 50;
const POLL_MS = 2000;

type TableRoute = {
  [Name in RouteName]: Name extends `GET /admin/${string}`
    ? Reply<Name> extends Page<unknown>
      ? Name
      : never
    : never;
}[RouteName];
export type RowOf<Name extends TableRoute> = Reply<Name> extends Page<infer Row> ? Row : never;
type SortOf<Name extends TableRoute> =
  QueryOf<Name> extends { sort?: infer Sort } ? Sort & string : never;

export interface Column<Row, Sort = string> {
  label: string;
  /** What is exported, and shown where there is no `view`. */
  value: (row: Row) => Cell;
  as?: 'number' | 'rupees' | 'day' | 'moment' | 'deadline';
  view?: (row: Row) => ReactNode;
  sort?: Sort;
  /** It is exported, and not shown. */
  isDetail?: boolean;
}

interface Props<Name extends TableRoute, Line> {
  route: Name;
  input: Input<Name>;
  name: string;
  /** The sort where the address has none. */
  first: [SortOf<Name>, 'asc' | 'desc'];
  /** For a record that takes several lines. */
  lines?: (row: RowOf<Name>) => Line[];
  columns: Column<NoInfer<Line>, SortOf<Name>>[];
  actions?: (row: NoInfer<Line>) => ReactNode;
  /** What can be done to several rows at once. */
  bulk?: {
    nameOf: (row: NoInfer<Line>) => string;
    actions: (chosen: NoInfer<Line>[]) => ReactNode;
  };
  filters?: ReactNode;
  /** While a row is, the table is read again every few seconds. */
  isUnsettled?: (row: NoInfer<Line>) => boolean;
  empty: string;
}

/** Searched, sorted and paged on the server. */
export function Table<
  Name extends TableRoute,
  Line extends { id: string } = RowOf<Name> & { id: string },
>(props: Props<Name, Line>) {
  const { route, input, name, first, lines, columns, actions, filters: moreFilters, empty } = props;
  const words = useWords();
  const { t } = words;
  const filters = useFilters();
  const sort =
    filters.oneOf(
      'sort',
      columns.flatMap(column => column.sort ?? []),
    ) ?? first[0];
  const order = filters.oneOf('order', ['asc', 'desc']) ?? first[1];
  const query = { ...(input.query as object), q: filters.text('q'), sort, order };

  async function read(cursor: string, limit: number) {
    const page = (await call(route, {
      ...input,
      query: { ...query, cursor, limit },
    })) as Page<never>;
    return { ...page, items: lines ? page.items.flatMap(lines) : page.items };
  }
  const pages = useInfiniteQuery({
    queryKey: [route, input.params, query],
    queryFn: ({ pageParam }) => read(pageParam, ROWS),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(page => page.items.some(row => props.isUnsettled?.(row))) === true &&
      POLL_MS,
  });
  const exporting = useMutation({
    async mutationFn() {
      const cells: Cell[][] = [columns.map(({ label }) => label)];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await read(cursor, MAX_PAGE_SIZE);
        cells.push(...page.items.map(row => columns.map(({ value }) => value(row))));
        cursor = page.nextCursor;
      }
      download(`${name} ${daysFromToday(0)}`, toCsv(cells));
    },
  });

  const rows = pages.data?.pages.flatMap(page => page.items);
  const { bulk } = props;
  const selection = useSelection<Line>(rows ?? [], row => bulk?.nameOf(row) ?? '');
  const shown = columns.filter(column => !column.isDetail);
  const align = ({ as }: Column<Line>) =>
    as === 'number' || as === 'rupees' ? 'right' : undefined;
  function show({ view, value, as }: Column<Line>, row: Line): ReactNode {
    if (view) return view(row);
    const cell = value(row);
    return as && cell !== null ? words[as](cell as never) : cell;
  }

  return (
    <Stack gap="sm">
      <Group gap="xs">
        <Search />
        {moreFilters}
        {bulk?.actions(selection.chosen)}
        <Button
          ml="auto"
          variant="default"
          loading={exporting.isPending}
          disabled={!rows?.length}
          onClick={() => exporting.mutate()}
        >
          {t('table.export')}
        </Button>
      </Group>
      <Failure error={exporting.error} />
      <Failure error={pages.error} retry={pages.refetch} />
      {pages.isPending && <Loading />}
      {rows?.length === 0 && (
        <Paper p="xl" role="status">
          <Text ta="center" c="dimmed">
            {query.q ? t('table.noMatch') : empty}
          </Text>
        </Paper>
      )}
      {rows && rows.length > 0 && (
        <Paper
          className="table"
          role="region"
          aria-label={name}
          aria-busy={pages.isPlaceholderData}
          tabIndex={0}
        >
          <Grid horizontalSpacing="sm" verticalSpacing="xs">
            <Grid.Thead>
              <Grid.Tr>
                {bulk && <Grid.Td>{selection.allBox}</Grid.Td>}
                {shown.map(column => {
                  const { label, sort: by } = column;
                  const [isSorted, isRising] = [by === sort, by === sort && order === 'asc'];
                  return (
                    <Grid.Th
                      key={label}
                      ta={align(column)}
                      aria-sort={isSorted ? (isRising ? 'ascending' : 'descending') : undefined}
                    >
                      {by ? (
                        <UnstyledButton
                          fz="sm"
                          fw={700}
                          py={2}
                          onClick={() =>
                            filters.set({ sort: by, order: isRising ? 'desc' : 'asc' })
                          }
                        >
                          {label}
                          <Text
                            span
                            inherit
                            aria-hidden
                            c="dimmed"
                          >{`\u00a0${isRising ? '↑' : isSorted ? '↓' : '↕'}`}</Text>
                        </UnstyledButton>
                      ) : (
                        label
                      )}
                    </Grid.Th>
                  );
                })}
                {actions && (
                  <Grid.Th pos="relative">
                    <VisuallyHidden>{t('table.actions')}</VisuallyHidden>
                  </Grid.Th>
                )}
              </Grid.Tr>
            </Grid.Thead>
            <Grid.Tbody>
              {rows.map(row => (
                <Grid.Tr key={row.id}>
                  {bulk && <Grid.Td>{selection.boxOf(row)}</Grid.Td>}
                  {shown.map(column => (
                    <Grid.Td key={column.label} ta={align(column)}>
                      {show(column, row)}
                    </Grid.Td>
                  ))}
                  {actions && (
                    <Grid.Td>
                      <Flex gap={4} justify="end" wrap={{ base: 'wrap', md: 'nowrap' }}>
                        {actions(row)}
                      </Flex>
                    </Grid.Td>
                  )}
                </Grid.Tr>
              ))}
            </Grid.Tbody>
          </Grid>
        </Paper>
      )}
      {pages.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={pages.isFetchingNextPage}
          onClick={() => void pages.fetchNextPage()}
        >
          {t('table.more')}
        </Button>
      )}
    </Stack>
  );
}

export const RowButton = ({ label, onClick }: { label: string; onClick: () => void }) => (
  <Button variant="default" size="xs" onClick={onClick}>
    {label}
  </Button>
);
