/** What two people, two shops and a curator may do to the ledger. */
import fc from 'fast-check';

const index = fc.nat(1);
const line = fc.record({
  click: fc.nat(5),
  order: fc.nat(2),
  paise: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 400_000 }) },
    fc.constantFrom(0, -50_000),
  ),
  status: fc.constantFrom('pending', 'pending', 'confirmed', 'confirmed', 'rejected'),
});
export const operation = fc.oneof(
  fc.record({ do: fc.constant('click'), who: index, shop: index }),
  fc.record({ do: fc.constant('report'), lines: fc.array(line, { minLength: 1, maxLength: 4 }) }),
  fc.record({
    do: fc.constant('claim'),
    click: fc.nat(5),
    order: fc.nat(4),
    paise: fc.integer({ min: 1, max: 400_000 }),
    isApproved: fc.boolean(),
  }),
  fc.record({ do: fc.constant('correct'), which: fc.nat(3) }),
  fc.record({ do: fc.constant('resend'), report: fc.nat(5) }),
  fc.record({ do: fc.constant('redeem'), who: index, key: fc.nat(4) }),
  fc.record({ do: fc.constant('award'), who: index, points: fc.integer({ min: 1, max: 900 }) }),
  fc.record({
    do: fc.constant('adjustment'),
    who: index,
    points: fc.integer({ min: -1500, max: 600 }).filter(Boolean),
  }),
  fc.record({
    do: fc.constant('reverse'),
    who: index,
    entry: fc.nat(9),
    points: fc.option(fc.integer({ min: 1, max: 1200 }), { nil: undefined }),
  }),
);
