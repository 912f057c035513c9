import { Group, Paper, SimpleGrid, Skeleton, Text, Title } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWords } from '../i18n/useWords';
import { Failure } from './Notice';

export function Heading({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children?: ReactNode;
}) {
  const { t } = useWords();
  return (
    <Group justify="space-between" align="start">
      <title>{`${title} · ${t('shell.name')}`}</title>
      <div>
        <Title order={1}>{title}</Title>
        {hint && (
          <Text c="dimmed" size="sm">
            {hint}
          </Text>
        )}
      </div>
      <Group gap="xs">{children}</Group>
    </Group>
  );
}

export function Figures({ figures }: { figures: [label: string, value: string][] }) {
  return (
    <SimpleGrid cols={{ base: 2, xs: Math.min(figures.length, 4) }} spacing="sm">
      {figures.map(([label, value]) => (
        <Paper key={label} p="md" role="group" aria-label={label}>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          <Text fz="xl" fw={700}>
            {value}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}

export function Loading() {
  const { t } = useWords();
  return <Skeleton h={88} role="status" aria-label={t('common.loading')} />;
}

/** What was read stays on the page when reading it again fails. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}) {
  return (
    <>
      <Failure error={query.error} retry={query.refetch} />
      {query.isPending && <Loading />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
