import type { HotelBooking, TicketOrder } from '@/store/api/generated';

import { stubRoute } from './fake-api';

interface Bookings {
  orders?: TicketOrder[];
  stays?: HotelBooking[];
  tables?: { id: string }[];
}

/** Serves the account's bookings. Call it again to change what the server holds. */
export function stubBookings({ orders = [], stays = [], tables = [] }: Bookings = {}) {
  stubRoute('GET /orders', orders);
  stubRoute('GET /hotel-bookings', stays);
  stubRoute('GET /table-bookings', tables);
  orders.forEach((order) => stubRoute(`GET /orders/${order.id}`, order));
  stays.forEach((stay) => stubRoute(`GET /hotel-bookings/${stay.id}`, stay));
}
