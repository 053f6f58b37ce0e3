import type { Poi, TableBooking, TableSlot } from '@/store/api/generated';

import { createPoi, TOMORROW } from './factories';

export function createTableBooking(fields: Partial<TableBooking> = {}): TableBooking {
  return {
    id: 'table-1',
    reference: 'T4BLE-7KQ2M',
    userId: 'user-1',
    restaurantId: 'la-barca',
    restaurantName: 'La Barca',
    serviceDate: '2027-07-10',
    slotStart: '2027-07-10T14:15:00+02:00',
    slotEnd: '2027-07-10T15:45:00+02:00',
    partySize: 4,
    guestName: 'Ana García',
    notes: '',
    status: 'confirmed',
    isCancelledByResort: false,
    cancellableUntil: '2027-07-10T12:15:00+02:00',
    createdAt: '2027-07-09T10:00:00+02:00',
    ...fields,
  };
}

export function createRestaurant(fields: Partial<Poi> = {}): Poi {
  const { serviceType = 'table' } = fields;
  return createPoi({
    id: 'la-barca',
    type: 'restaurant',
    name: 'La Barca',
    cuisine: 'seafood',
    serviceType,
    tableService: serviceType === 'table',
    ...fields,
  });
}

/** A 90-minute sitting at `time` on `date`, in the resort's summer time. */
export function createTableSlot(time: string, fields: Partial<TableSlot> = {}, date = TOMORROW) {
  const start = Date.parse(`${date}T${time}:00+02:00`);
  return {
    slotStart: new Date(start).toISOString(),
    slotEnd: new Date(start + 90 * 60_000).toISOString(),
    meal: 'lunch',
    isAvailable: true,
    ...fields,
  } satisfies TableSlot;
}
