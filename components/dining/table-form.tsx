import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { GuestNameField, useGuestName } from '@/components/booking/guest-name-field';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { isSlotCancellable, MAX_NOTES_LENGTH } from '@/domain/dining/bookings';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useOpenBooking } from '@/hooks/use-open-booking';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { getErrorCode } from '@/store/api/api-error';
import type { Poi, TableBookingRequest } from '@/store/api/generated';
import { selectNow } from '@/store/clock-slice';
import { bookTable } from '@/store/dining-thunks';

import { ConfirmFooter } from './confirm-footer';
import { DiscardGuard } from './discard-guard';
import { RestaurantBanner } from './restaurant-banner';
import { TableChooser } from './table-chooser';
import { useTableSelection } from './use-table-selection';

const SLOT_ERROR_CODES = ['slot_taken', 'slot_not_offered'];

interface TableFormProps {
  restaurant: Poi;
  /** Must keep its identity between renders. */
  onBooked: (bookingId: string) => void;
}

export function TableForm({ restaurant, onBooked }: TableFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const openBooking = useOpenBooking();
  const scrollRef = useRef<ScrollView>(null);
  const { run, isRunning, error, clearError } = useAsyncAction();
  const selection = useTableSelection(restaurant, clearError);
  const guestName = useGuestName();
  const [notes, setNotes] = useState('');
  const [bookingId, setBookingId] = useState<string | null>(null);
  const { slot, partySize } = selection;
  const hasSlot = slot !== undefined;
  const isCancellable = useAppSelector(
    (state) => !slot || isSlotCancellable(slot, selectNow(state)),
  );

  // Leaves only after a render has disabled the DiscardGuard.
  useEffect(() => {
    if (bookingId !== null) onBooked(bookingId);
  }, [bookingId, onBooked]);

  // The name, notes and terms are below the slots, and must be seen before confirming.
  useEffect(() => {
    if (hasSlot) scrollRef.current?.scrollToEnd();
  }, [hasSlot]);

  useEffect(() => {
    if (SLOT_ERROR_CODES.includes(getErrorCode(error))) scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  async function submitBooking(body: TableBookingRequest): Promise<void> {
    setBookingId((await dispatch(bookTable(body))).id);
  }

  function confirmTable(): void {
    const name = guestName.validate();
    if (name === null) scrollRef.current?.scrollToEnd();
    if (name === null || !slot) return;
    Keyboard.dismiss();
    const { slotStart } = slot;
    const body = { restaurantId: restaurant.id, slotStart, partySize, notes, guestName: name };
    void requireSignIn(() => run(() => submitBooking(body)));
  }

  function openExistingBooking(existingId: string): void {
    clearError();
    openBooking('table', existingId);
  }

  return (
    <Screen
      title={t('poi.bookTable')}
      scrollRef={scrollRef}
      footer={
        <ConfirmFooter
          selection={selection}
          isSubmitting={isRunning}
          error={error}
          onConfirm={confirmTable}
          onOpenBooking={openExistingBooking}
        />
      }
    >
      <RestaurantBanner restaurant={restaurant} />
      <TableChooser restaurant={restaurant} selection={selection} />
      <GuestNameField guestName={guestName} />
      <TextField
        multiline
        label={t('dining.form.notesLabel')}
        placeholder={t('dining.form.notesPlaceholder')}
        hint={
          notes && t('dining.form.notesHint', { length: notes.length, maxLength: MAX_NOTES_LENGTH })
        }
        maxLength={MAX_NOTES_LENGTH}
        value={notes}
        onChangeText={setNotes}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isCancellable ? 'dining.form.terms' : 'dining.form.termsFinal')}
      </AppText>
      <DiscardGuard isEnabled={notes.trim() !== '' && bookingId === null} />
    </Screen>
  );
}
