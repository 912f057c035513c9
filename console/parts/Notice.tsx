import { Badge, Button, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { refusalOf } from '../api/client';
import { useWords } from '../i18n/useWords';
import { toned, type Tone } from '../theme';

interface Props {
  tone: Tone;
  children: ReactNode;
}

export const Notice = ({ tone, children }: Props) => (
  <Paper role={tone === 'bad' ? 'alert' : 'status'} p="sm" fz="sm" {...toned(tone)}>
    {children}
  </Paper>
);

export const Tag = ({ tone, children }: Props) => (
  <Badge tt="none" fw={600} fz="xs" miw="max-content" {...toned(tone)}>
    {children}
  </Badge>
);

export function Failure({ error, retry }: { error: unknown; retry?: () => unknown }) {
  const { t, failure } = useWords();
  if (!error) return null;
  const fields = refusalOf(error)?.fields;
  return (
    <Notice tone="bad">
      <Group justify="space-between">
        <div>
          <Text size="sm" fw={600}>
            {failure(error)}
          </Text>
          {fields?.body && (
            <Text size="sm" lang="en">
              {fields.body}
            </Text>
          )}
        </div>
        {retry && (
          <Button variant="default" size="xs" onClick={() => void retry()}>
            {t('common.retry')}
          </Button>
        )}
      </Group>
    </Notice>
  );
}
