import { BookingScreen } from '../screens/dining/BookingScreen';
import { BookingsScreen } from '../screens/dining/BookingsScreen';
import { BookScreen } from '../screens/dining/BookScreen';
import { DiningScreen } from '../screens/dining/DiningScreen';
import { RestaurantScreen } from '../screens/dining/RestaurantScreen';
import { ReviewScreen } from '../screens/dining/ReviewScreen';
import type { Screens } from './declare';

declare module '../utils/routes' {
  interface StackScreens {
    Dining: undefined;
    Restaurant: { id: string };
    Review: { id: string };
    Book: { id: string };
    Bookings: undefined;
    Booking: { id: string };
  }
}

export const dining = {
  stack: {
    Dining: { component: DiningScreen, link: 'restaurants' },
    Restaurant: { component: RestaurantScreen, link: 'restaurants/:id' },
    Review: { component: ReviewScreen, link: 'restaurants/:id/review' },
    Book: { component: BookScreen, link: 'restaurants/:id/book' },
    Bookings: { component: BookingsScreen, link: 'bookings' },
    Booking: { component: BookingScreen, link: 'bookings/:id' },
  },
} satisfies Screens;
