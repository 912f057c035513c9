import { beforeEach, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../contract/calendar';
import { restaurantRow, unique } from '../../testing/client';
import { keepHouse } from '../housekeeping';
import { advanceClock, refusal, setClock, startBackend } from '../testing/backend';
import { keepBookingTime } from './answers';

const backend = await startBackend();

// A Saturday.
const NOON = Date.parse('2027-01-09T12:00+05:30');
const EIGHT = '2027-01-09T20:00:00+05:30';
const after = ms => new Date(NOON + ms).toISOString();
beforeEach(() => setClock(NOON));

async function table(fields, request) {
  const booking_email = `${unique('tables')}@zest.example`;
  const place = await backend.restaurant({ booking_email, discount_pct: 15, ...fields });
  const asha = await backend.newEmployee();
  const ask = (body, key) =>
    asha.call(
      'POST',
      '/bookings',
      { restaurantId: place.id, slotAt: EIGHT, partySize: 4, ...request, ...body },
      key && { 'idempotency-key': key },
    );
  async function mails() {
    await backend.catchUp('restaurant-mail');
    return backend.mailbox.to(booking_email);
  }
  const link = async () => /\/table-requests\/\S+/.exec((await mails())[0].text)[0];
  const press = async choice =>
    (await backend.call('POST', await link(), { body: `choice=${choice}` })).body;
  return { place, asha, ask, mails, link, press };
}

const told = async ({ user }) =>
  (
    await backend.query(
      `select wording from notifications where user_id = '${user.id}' and target_route like 'bookings/%' order by id`,
    )
  ).map(row => row.wording);
const statusOf = async (diner, { id }) => (await diner.get(`/bookings/${id}`)).status;

test('the limits of a slot and a party', async () => {
  const { ask } = await table({ hours: 'Sa 12:00-02:00; Su off; Mo-Fr 00:00-24:00' });
  const outcome = async body =>
    Object.keys((await ask(body)).body.fields ?? { booked: true }).join();
  for (const [body, expected] of [
    [{ slotAt: after(29 * MINUTE_MS) }, 'slotAt'],
    [{ slotAt: after(31 * MINUTE_MS) }, 'booked'],
    [{ slotAt: '2027-01-10T00:30:00+05:30' }, 'booked'],
    [{ slotAt: '2027-01-10T02:00:00+05:30' }, 'slotAt'],
    [{ slotAt: '2027-01-10T20:00:00+05:30' }, 'slotAt'],
    [{ slotAt: after(60 * DAY_MS) }, 'booked'],
    [{ slotAt: after(60 * DAY_MS + 1) }, 'slotAt'],
    [{ slotAt: '2027-01-09T20:00:00' }, 'slotAt'],
    [{ partySize: 0 }, 'partySize'],
    [{ partySize: 21 }, 'partySize'],
    [{ phone: 'call me\r\nBcc: x' }, 'phone'],
    [{ partySize: 20 }, 'booked'],
  ])
    expect(await outcome(body), JSON.stringify(body)).toBe(expected);
});

test('a double tap, a second device and a late repeat make one booking and one mail', async () => {
  const { asha, ask, mails } = await table({}, { slotAt: after(31 * MINUTE_MS) });
  const answers = await Promise.all([ask({}, 'tap'), ask({}, 'tap'), ask({}, 'other'), ask()]);
  expect(new Set(answers.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect(answers[0]).toMatchObject({
    status: 201,
    body: { status: 'requested', partySize: 4, discountPct: 15 },
  });
  expect(await ask({ partySize: 5 })).toMatchObject(refusal(409, 'already_booked'));
  expect(await ask({ slotAt: EIGHT, expectedDiscountPct: 20 })).toMatchObject(
    refusal(409, 'discount_changed'),
  );
  advanceClock(5 * MINUTE_MS);
  for (const key of ['tap', 'other', 'new'])
    expect((await ask({}, key)).body.id).toBe(answers[0].body.id);
  expect([await asha.all('/bookings'), await mails()].map(all => all.length)).toEqual([1, 1]);
});

test('opening the link changes nothing, its button does, and names stay text', async () => {
  const { asha, ask, mails, link, press } = await table({
    name: `<b>Zest</b>\r\nBcc: spy@${unique('x')}.example`,
  });
  await asha.do('PATCH', '/me', { name: '<b>Asha</b>\nRao' });
  const { body: booking } = await ask({
    slotAt: '2027-01-09T09:30:00-05:00',
    phone: '+91 98450 12345',
  });
  const [mail] = await mails();
  expect(mail.html).toBe(false);
  expect(mail.headers.filter(line => /^bcc/i.test(line))).toEqual([]);
  expect(mail.subject).toMatch(
    /^Please confirm: table for 4 at <b>Zest<\/b> Bcc: .*Sat 9\sJan, 20:00\sIST$/,
  );
  expect(mail.text).toContain('Name: <b>Asha</b> Rao\nPhone: +91 98450 12345\nDiscount: 15% off');
  expect(mail.text).not.toContain(asha.user.email);

  const { body: page } = await backend.call('GET', await link());
  expect(page).toContain('&lt;b&gt;Asha&lt;/b&gt; Rao');
  expect(page).not.toContain('<b>');
  expect((await backend.call('POST', `${await link()}x`, { body: 'choice=confirm' })).status).toBe(
    404,
  );
  await press('nonsense');
  expect(await statusOf(asha, booking)).toBe('requested');

  // The second is a stale page's button.
  for (const choice of ['confirm', 'decline', 'confirm'])
    expect(await press(choice)).toContain('<h1>Confirmed');
  expect(await told(asha)).toEqual(['bookingConfirmed']);
  await backend.catchUp('alert-mail');
  expect(backend.mailbox.to(asha.user.email).at(-1).text).toMatch(/20:00\sIST[^]*15% off the bill/);
  await press('withdraw');
  expect([await statusOf(asha, booking), await told(asha)]).toEqual([
    'declined',
    ['bookingDeclined'],
  ]);
  expect(await asha.call('POST', `/bookings/${booking.id}/cancel`)).toMatchObject(
    refusal(409, 'booking_closed'),
  );
  advanceClock(2 * DAY_MS);
  expect((await backend.call('GET', await link())).status).toBe(404);
});

test.each([0, 2, 40])(
  'the diner cancels %i ms after the restaurant confirms: it is cancelled, and both are told',
  async ms => {
    const { asha, ask, mails, link, press } = await table();
    const { body: booking } = await ask();
    const confirming = backend.call('POST', await link(), { body: 'choice=confirm' });
    await new Promise(resolve => setTimeout(resolve, ms));
    const cancel = () => asha.do('POST', `/bookings/${booking.id}/cancel`);
    await Promise.all([confirming, cancel(), cancel()]);
    expect(await press('confirm')).toContain('Cancelled by the guest');
    expect([await statusOf(asha, booking), await told(asha)]).toEqual([
      'cancelled',
      ['bookingCancelled'],
    ]);
    expect((await mails()).map(({ subject }) => subject.split(':')[0])).toEqual([
      'Please confirm',
      'Cancelled',
    ]);
    expect((await ask()).body.id).not.toBe(booking.id);
  },
);

test('one reminder comes two hours ahead, and at its time an unanswered request is declined', async () => {
  const [answered, ignored] = [await table(), await table()];
  const [{ body: kept }, { body: lost }] = [await answered.ask(), await ignored.ask()];
  await answered.press('confirm');
  await ignored.link();
  async function toldAt(ms) {
    setClock(Date.parse(EIGHT) + ms);
    await Promise.all([keepBookingTime(backend.database), keepBookingTime(backend.database)]);
    return [...(await told(answered.asha)), ...(await told(ignored.asha))];
  }
  expect(await toldAt(-2 * HOUR_MS - 1)).toEqual(['bookingConfirmed']);
  for (const ms of [-2 * HOUR_MS, -1])
    expect(await toldAt(ms)).toEqual(['bookingConfirmed', 'bookingSoon', 'bookingStillWaiting']);

  setClock(Date.parse(EIGHT));
  const [first, second] = [
    await backend.signIn(answered.asha.user.email),
    await backend.signIn(ignored.asha.user.email),
  ];
  expect(await statusOf(second, lost)).toBe('declined');
  expect(await ignored.press('confirm')).toContain('<h1>Declined');
  expect(await first.call('POST', `/bookings/${kept.id}/cancel`)).toMatchObject(
    refusal(409, 'booking_closed'),
  );
  expect(await toldAt(0)).toEqual(['bookingConfirmed', 'bookingSoon', 'bookingUnanswered']);
  expect([
    await first.all('/bookings?when=upcoming'),
    await first.all('/bookings?when=past'),
  ]).toMatchObject([[{ status: 'confirmed' }], []]);
});

test.each(['', 'nobody@zest.example'])(
  'with the address "%s", a curator asks, answers and passes on a cancellation',
  async booking_email => {
    const { place, asha, ask } = await table({ booking_email });
    const [{ body: booking }, curator] = [await ask(), await backend.staff('curator')];
    async function waiting() {
      await backend.catchUp('restaurant-mail');
      return (await curator.all(`/admin/bookings?q=${place.name}`)).map(({ task }) => task);
    }
    const answer = status =>
      curator.call('POST', `/admin/bookings/${booking.id}/answer`, { status });
    expect(await waiting()).toEqual(['ask']);
    expect([(await answer('confirmed')).status, (await answer('confirmed')).status]).toEqual([
      200, 200,
    ]);
    expect(await answer('declined')).toMatchObject(refusal(409, 'booking_closed'));
    expect([await waiting(), await told(asha)]).toEqual([[], ['bookingConfirmed']]);
    await asha.do('POST', `/bookings/${booking.id}/cancel`);
    expect(await waiting()).toEqual(['cancel']);
    await curator.do('POST', `/admin/bookings/${booking.id}/told`);
    expect(await waiting()).toEqual([]);
  },
);

test('while mail is down a request waits for a curator too', async () => {
  const { place, ask, mails } = await table();
  const curator = await backend.staff('curator');
  backend.mailbox.relay.refusal = '5.7.1 Relaying denied';
  await ask();
  expect([await mails(), await curator.all(`/admin/bookings?q=${place.name}`)]).toMatchObject([
    [],
    [{ task: 'ask' }],
  ]);
  backend.mailbox.relay.refusal = undefined;
  await backend.hurry();
  expect([await mails(), await curator.all(`/admin/bookings?q=${place.name}`)]).toMatchObject([
    [{}],
    [],
  ]);
});

test("a booking keeps its discount and outlives its restaurant's listing, but not its diner's erasure", async () => {
  const ref = unique('kept');
  const { place, asha, ask, mails, link } = await table(
    { ref },
    { slotAt: after(30 * DAY_MS), phone: '9845098450' },
  );
  const { body: booking } = await ask();
  const page = await link();
  await backend.load('restaurants', [
    restaurantRow({ ref, name: place.name, discount_pct: 5, status: 'withdrawn' }),
  ]);
  expect(await asha.get(`/bookings/${booking.id}`)).toEqual(booking);
  expect((await ask({ slotAt: EIGHT })).status).toBe(404);

  await asha.do('POST', '/me/deletion-request');
  advanceClock(15 * DAY_MS);
  await keepHouse(backend.database);
  expect((await mails())[1].text).toMatch(/is cancelled[^]*Guests: 4\nReference/);
  expect((await backend.call('GET', page)).status).toBe(404);
  expect(await backend.dump()).not.toContain('9845098450');
});
