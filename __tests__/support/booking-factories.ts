import type {
  HotelBooking,
  RoomOffer,
  RoomType,
  TicketDay,
  TicketOrder,
} from '@/store/api/generated';

import { TOMORROW } from './factories';

export const TICKET_CODES = ['K7QM2XHD9PTA4WRC', 'B3NV8JZE5RFY6GDS'];

const PARK_IDS = ['marvento-park'];

/** Two paid adult tickets for tomorrow. */
export function createOrder(fields: Partial<TicketOrder> = {}): TicketOrder {
  return {
    id: 'order-1',
    userId: 'ana',
    reference: '7KQ2M-X9HD4',
    status: 'paid',
    visitDate: TOMORROW,
    lines: [{ parkIds: PARK_IDS, ticketType: 'adult', qty: 2, unitCents: 5600 }],
    tickets: TICKET_CODES.map((code) => ({
      code,
      holderType: 'adult',
      parkIds: PARK_IDS,
      admittedParkIds: [],
    })),
    totalCents: 11200,
    currency: 'EUR',
    refundedCents: 0,
    paymentRef: 'payment-1',
    paymentUrl: null,
    paymentDeadline: null,
    failureReason: null,
    canRetry: false,
    cancellableUntil: '2027-07-10T23:59:59+02:00',
    createdAt: '2027-07-10T11:20:00+02:00',
    ...fields,
  };
}

export function createPendingOrder(fields: Partial<TicketOrder> = {}): TicketOrder {
  return createOrder({
    status: 'pending',
    tickets: [],
    paymentUrl: 'https://api.test/pay/payment-1',
    paymentDeadline: '2027-07-10T11:50:00+02:00',
    ...fields,
  });
}

/** An order whose card was declined, unless `fields` says how else it ended without tickets. */
export function createFailedOrder(fields: Partial<TicketOrder> = {}): TicketOrder {
  return createOrder({
    status: 'failed',
    tickets: [],
    failureReason: 'declined',
    canRetry: true,
    cancellableUntil: null,
    ...fields,
  });
}

export function createRoomType(): RoomType {
  return {
    id: 'lagoon-double',
    name: 'Lagoon double',
    description: 'Faces the lagoon.',
    photos: [],
    maxAdults: 2,
    maxChildren: 1,
    maxGuests: 3,
    sizeSquareMetres: 28,
  };
}

/** The night of 20 July in the room of `createRoomType`. */
export function createRoomOffer(fields: Partial<RoomOffer> = {}): RoomOffer {
  return {
    hotelId: 'hotel-laguna',
    roomType: 'lagoon-double',
    totalCents: 23600,
    nights: [{ date: '2027-07-20', priceCents: 23600 }],
    remainingCount: 10,
    cancellableUntil: '2027-07-18T15:00:00+02:00',
    ...fields,
  };
}

/** The offer of `createRoomOffer`, paid. */
export function createStay(fields: Partial<HotelBooking> = {}): HotelBooking {
  const { visitDate, lines, tickets, ...purchaseFields } = createOrder();
  const { remainingCount, ...offerFields } = createRoomOffer();
  return {
    ...purchaseFields,
    ...offerFields,
    id: 'stay-1',
    status: 'confirmed',
    hotelName: 'Hotel Laguna',
    roomName: 'Lagoon double',
    checkIn: '2027-07-20',
    checkOut: '2027-07-21',
    checkInAt: '2027-07-20T15:00:00+02:00',
    checkOutAt: '2027-07-21T11:00:00+02:00',
    adults: 2,
    children: 0,
    guestName: 'Ana Puig',
    ...fields,
  };
}

export function createTicketDay(fields: Partial<TicketDay> = {}): TicketDay {
  return {
    date: TOMORROW,
    status: 'available',
    prices: { adultCents: 5600, childCents: 4800, seniorCents: 4800 },
    maxTicketCount: 10,
    ...fields,
  };
}
