import { istDay } from '../../../contract/calendar';
import { pointsInRupees } from '../../../contract/points';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Footnote, Page } from '../../components/Page';
import { TextRow } from '../../components/Row';
import { Screen, Title } from '../../components/Screen';
import { Freshness, MissingScreen } from '../../components/states';
import { useWords } from '../../components/useWords';
import { useNow } from '../../redux/hooks';
import { useEntry } from '../../redux/rewards/endpoints';
import type { ScreenProps } from '../../utils/routes';
import { describeEntry, signOf, STATUS_LOOKS } from './LedgerRow';

export function EntryScreen({ route: { params } }: ScreenProps<'Entry'>) {
  const words = useWords();
  const { t, day, rupees, percent, points } = words;
  const today = istDay(useNow());
  const { query, corrections } = useEntry(params.entryId);
  const entry = query.data;
  if (!entry) return <MissingScreen query={query} />;

  const { status, orderId, orderAmount, cashbackRatePct, confirmsOn, reason } = entry;
  const { title, detail } = describeEntry(entry, words);
  const sum = (count: number) =>
    `${signOf(count)}${points(Math.abs(count))} · ${rupees(pointsInRupees(Math.abs(count)))}`;
  const expected =
    confirmsOn &&
    t(confirmsOn < today ? 'entry.overdue' : 'entry.expected', { date: day(confirmsOn) });
  const why = status === 'rejected' && !reason ? t('entry.noReason') : reason;
  return (
    <Screen>
      <Page>
        <Title detail={detail}>{title}</Title>
        <Freshness queries={[query]} />
        <Notice
          {...STATUS_LOOKS[status]}
          text={t(`status.${status}`)}
          hint={expected ?? undefined}
        />
        <Group>
          <TextRow
            title={t(status === 'rejected' ? 'entry.notPaid' : 'entry.sum')}
            value={sum(entry.points)}
          />
          {why ? <TextRow title={t('entry.reason')} detail={why} /> : null}
          {orderId !== null && <TextRow title={t('entry.orderId')} value={orderId} />}
          {orderAmount !== null && (
            <TextRow title={t('entry.amount')} value={rupees(orderAmount)} />
          )}
          {cashbackRatePct !== null && (
            <TextRow title={t('entry.rate')} value={percent(cashbackRatePct)} />
          )}
          <TextRow title={t('entry.recordedOn')} value={day(entry.createdAt)} />
        </Group>
        {corrections.length > 0 && (
          <Group title={t('entry.corrections')}>
            {corrections.map((correction, at) => (
              <TextRow key={at} title={sum(correction.points)} detail={correction.reason} />
            ))}
          </Group>
        )}
        <Footnote>{t('rewards.rule')}</Footnote>
      </Page>
    </Screen>
  );
}
