/** The page that a restaurant's mail links to. Mail scanners open links, so only its buttons change anything. */
import { DAY_MS } from '../../contract/calendar';
import type { BookingStatus } from '../../contract/dining.rules';
import type { App, Context } from '../context';
import { addPage, type PageContent } from '../http/pages';
import { answerBooking, lockBooking, type Answer } from './answers';
import { linesOf, REQUEST_PATH } from './restaurantMail';

const ANSWERS = new Map<string | null | undefined, Answer>([
  ['confirm', { was: 'requested', status: 'confirmed' }],
  ['decline', { was: 'requested', status: 'declined' }],
  ['withdraw', { was: 'confirmed', status: 'declined' }],
]);

const PAGES: Record<BookingStatus, Pick<PageContent, 'title' | 'buttons'> & { lead: string }> = {
  requested: {
    title: 'Can you hold this table?',
    lead: 'The guest is told of your answer at once.',
    buttons: { confirm: 'Confirm', decline: 'Decline' },
  },
  confirmed: {
    title: 'Confirmed',
    lead: 'The guest has been told, and will show the reference at the door.',
    buttons: { withdraw: 'We can no longer hold it' },
  },
  declined: { title: 'Declined', lead: 'The guest knows that there is no table.' },
  cancelled: { title: 'Cancelled by the guest', lead: 'Do not hold the table.' },
};

export function serveRequestPage(app: App, { database, keys }: Context): void {
  addPage(app, keys, REQUEST_PATH, async (id, form) => {
    const answer = ANSWERS.get(form?.get('choice'));
    const booking = await database.transaction(tx =>
      answer ? answerBooking(tx, id, answer) : lockBooking(tx, id),
    );
    // A mail lies around for years, and the guest's name and number need not.
    if (!booking || booking.slotAt.getTime() + DAY_MS < Date.now()) return undefined;
    const { title, lead, buttons } = PAGES[booking.status];
    return {
      locale: 'en',
      title,
      lines: [lead, `Restaurant: ${booking.restaurant}`, ...linesOf(booking)],
      buttons: booking.isOver ? undefined : buttons,
      isOptional: booking.status !== 'requested',
    };
  });
}
