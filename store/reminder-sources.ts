import type { Reminder } from '@/domain/reminders';

import { selectTableReminders } from './dining-selectors';
import { selectShowReminders } from './itinerary-selectors';
import type { RootState } from './types';

/** Lists the events to be reminded of. It runs on every state change, so it must be memoised. */
export type ReminderSource = (state: RootState) => readonly Reminder[];

export const REMINDER_SOURCES: ReminderSource[] = [selectShowReminders, selectTableReminders];
