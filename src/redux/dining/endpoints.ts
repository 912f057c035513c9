import type { Booking, Restaurant } from '../../../contract/dining';
import { useNow } from '../hooks';
import { defineList, defineRead } from '../reads/define';
import { useListed } from '../reads/useListed';

export const { useList: useRestaurants } = defineList('GET /restaurants');
export const { useList: useCuisines } = defineList('GET /cuisines');
export const { useList: useReviews } = defineList('GET /restaurants/:id/reviews');
export const { useRead: useOwnReview } = defineRead('GET /restaurants/:id/review');
export const { useList: useBookings } = defineList('GET /bookings');
const { useRead: useRestaurantRecord } = defineRead('GET /restaurants/:id');
const { useRead: useBookingRecord } = defineRead('GET /bookings/:id');

export const useRestaurant = (id: string) =>
  useListed<Restaurant>('GET /restaurants', id, useRestaurantRecord({ params: { id } }));

/** It is read again each minute, since the restaurant's answer may come while it is open. */
export const useBooking = (id: string) =>
  useListed<Booking>(
    'GET /bookings',
    id,
    useBookingRecord({ params: { id } }, { follows: { startedAt: useNow() } }),
  );
