import { List, ScrollArea, Text } from '@mantine/core';
import type { ImportOutcome } from '../../../contract/imports';
import { IMPORT_TOTALS, type ImportTotal } from '../../../contract/imports.rules';
import { useWords } from '../../i18n/useWords';
import { Notice } from '../../parts/Notice';
import { Figures } from '../../parts/Page';
import type { Tone } from '../../theme';

const REMARKS_SHOWN = 500;

interface RemarksProps {
  tone: Tone;
  title: string;
  remarks: { line: number; reason: string }[];
}

export function Remarks({ tone, title, remarks }: RemarksProps) {
  const { t, number } = useWords();
  if (remarks.length === 0) return null;
  return (
    <Notice tone={tone}>
      <Text size="sm" fw={600}>
        {title}
      </Text>
      <ScrollArea.Autosize
        mah={280}
        type="auto"
        viewportProps={{ tabIndex: 0, role: 'group', 'aria-label': title }}
      >
        <List size="sm" listStyleType="none" p={0}>
          {remarks.slice(0, REMARKS_SHOWN).map(({ line, reason }, at) => (
            <List.Item key={at}>
              {t('import.line', { line })} <span lang="en">{reason}</span>
            </List.Item>
          ))}
        </List>
      </ScrollArea.Autosize>
      {remarks.length > REMARKS_SHOWN &&
        t('import.andMore', { rows: number(remarks.length - REMARKS_SHOWN) })}
    </Notice>
  );
}

export function Outcome({ outcome }: { outcome: ImportOutcome }) {
  const { t, number, rupees } = useWords();
  const counts = { ...outcome, skipped: outcome.skipped.length };
  const totals = IMPORT_TOTALS.filter(total => outcome.rupees?.[total] !== undefined);
  function sumOf(total: ImportTotal) {
    const sum = outcome.rupees?.[total] ?? 0;
    const points = {
      cashbackAdded: outcome.points?.added,
      cashbackRemoved: outcome.points?.removed,
    }[total as string];
    return points === undefined
      ? rupees(sum)
      : t('import.inPoints', { points: number(points), worth: rupees(sum) });
  }
  const lowered = (outcome.lowered ?? []).map(({ line, orderId, fromPoints, toPoints }) => ({
    line,
    reason: t('import.loweredOrder', { orderId, from: number(fromPoints), to: number(toPoints) }),
  }));
  return (
    <>
      <Figures
        figures={(['added', 'updated', 'unchanged', 'skipped'] as const).map(count => [
          t(`import.${count}`),
          number(counts[count]),
        ])}
      />
      {totals.length > 0 && (
        <Figures figures={totals.map(total => [t(`total.${total}`), sumOf(total)])} />
      )}
      <Remarks tone="waiting" title={t('import.lowered')} remarks={lowered} />
      {outcome.waiting && (
        <Notice tone="muted">{t('import.waiting', { orders: number(outcome.waiting) })}</Notice>
      )}
      <Remarks tone="waiting" title={t('import.skipped')} remarks={outcome.skipped} />
      <Remarks tone="muted" title={t('import.notes')} remarks={outcome.notes ?? []} />
    </>
  );
}
