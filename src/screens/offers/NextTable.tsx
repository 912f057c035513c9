import { DAY_MS } from '../../../contract/calendar';
import { isHeld, MEAL_MS } from '../../../contract/dining.rules';
import { BookingRow } from '../../components/BookingRow';
import { Group } from '../../components/Group';
import { useBookings } from '../../redux/dining/endpoints';
import { useNow } from '../../redux/hooks';

/** A table within a day. Reading the list here also keeps it on the device, for a door with no signal. */
export function NextTable() {
  const now = useNow();
  const booking = useBookings({ query: { when: 'upcoming' } }).data?.find(({ status, slotAt }) => {
    const aheadMs = Date.parse(slotAt) - now;
    return isHeld(status) && aheadMs > -MEAL_MS && aheadMs < DAY_MS;
  });
  return (
    booking && (
      <Group>
        <BookingRow booking={booking} />
      </Group>
    )
  );
}
