import type { IconName } from '@/components/ui/icon';
import type { Accent, Tone } from '@/constants/theme';
import type { BookingKind } from '@/domain/bookings/purchase';
import type { BookingStatus } from '@/domain/bookings/summary';

export const KIND_SYMBOLS: Record<BookingKind, { icon: IconName; accent: Accent }> = {
  tickets: { icon: 'ticket', accent: 'orange' },
  hotel: { icon: 'bed', accent: 'violet' },
  table: { icon: 'dining', accent: 'green' },
};

export const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'warning',
  paid: 'success',
  confirmed: 'success',
  used: 'primary',
  failed: 'danger',
  unconfirmed: 'warning',
  cancelled: 'neutral',
  refunded: 'neutral',
  completed: 'neutral',
  no_show: 'neutral',
  unknown: 'neutral',
};
