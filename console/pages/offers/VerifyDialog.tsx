import { Anchor, Group, Paper, Stack, Text } from '@mantine/core';
import { daysFromToday } from '../../../contract/calendar';
import type { CuratedOffer } from '../../../contract/offers.admin';
import { VERIFIED_FOR_DAYS } from '../../../contract/offers.rules';
import { call } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { Confirm, type Close } from '../../parts/Dialog';
import { Mark } from '../../parts/Mark';

/** The offer's screen in the app once it is verified, at a phone's width. */
function Preview({ offer }: { offer: CuratedOffer }) {
  const { t, day, deadline } = useWords();
  const end = offer.isOpenEnded ? null : offer.expiresAt;
  const facts = [
    [t('offer.code'), offer.code],
    [t('offer.verifiedOn'), day(daysFromToday(0))],
    [t('offer.validThrough'), end ? deadline(end) : day(daysFromToday(VERIFIED_FOR_DAYS))],
  ];
  return (
    <Stack
      component="figure"
      aria-label={t('offer.preview')}
      maw={390}
      w="100%"
      mx="auto"
      my={0}
      p="md"
      gap="sm"
      bg="var(--ground)"
      bdrs="lg"
    >
      <Stack align="center" ta="center" gap={4}>
        <Mark {...offer.merchant} size={64} />
        <Text fw={600} c="dimmed">
          {offer.merchant.name}
        </Text>
        <Text fz={30} fw={700} lh={1.2}>
          {offer.discountText}
        </Text>
        <Text>{offer.title}</Text>
      </Stack>
      {facts.map(
        ([label, value]) =>
          value && (
            <Paper key={label} p="sm" radius={14}>
              <Group justify="space-between">
                <Text>{label}</Text>
                <Text fw={600}>{value}</Text>
              </Group>
            </Paper>
          ),
      )}
      {offer.terms && (
        <Paper p="sm" radius={14} fz="sm" style={{ whiteSpace: 'pre-line' }}>
          {offer.terms}
        </Paper>
      )}
    </Stack>
  );
}

export function VerifyDialog({ offer, onClose }: { offer: CuratedOffer; onClose: Close }) {
  const { t } = useWords();
  const { id, revision, url, companies } = offer;
  return (
    <Confirm
      title={t('offer.verifyTitle')}
      action={t('offer.works')}
      onClose={onClose}
      run={() => call('POST /admin/offers/:id/verify', { params: { id }, body: { revision } })}
    >
      <Preview offer={offer} />
      <Text size="sm">
        {t('offer.shownTo', { companies: companies.join(', ') || t('offer.everyone') })}
      </Text>
      <Anchor
        href={url}
        target="_blank"
        rel="noreferrer"
        size="sm"
        underline="always"
        style={{ overflowWrap: 'anywhere' }}
      >
        {t('offer.try', { url })}
      </Anchor>
    </Confirm>
  );
}
