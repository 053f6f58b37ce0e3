import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

export interface TimePickerProps {
  label: string;
  /** Minutes from midnight, from 0 to 1439. */
  minute: number;
  onChange: (minute: number) => void;
  /** The picker has closed itself and should be unmounted. An inline picker never does. */
  onClose: () => void;
}

/** Is open while mounted: a wheel in the layout on iOS, a dialog on Android. */
export type TimePickerComponent = ComponentType<TimePickerProps>;

const MINUTE_INTERVAL = 5;

// The date only carries a wall-clock time through the picker, so the phone's zone does not
// matter. Mid-January has no daylight-saving change in any zone.
function toDate(minute: number): Date {
  return new Date(2001, 0, 15, 0, minute);
}

function toMinute(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

function WheelTimePicker({ label, minute, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      // iOS takes the hour cycle from the locale, and the app shows 24-hour times everywhere.
      locale="en-GB"
      minuteInterval={MINUTE_INTERVAL}
      value={toDate(minute)}
      onValueChange={(_event, date) => onChange(toMinute(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

function DialogTimePicker({ minute, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      minuteInterval: MINUTE_INTERVAL,
      value: toDate(minute),
      onValueChange: (_event, date) => {
        onClose();
        onChange(toMinute(date));
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

export const NativeTimePicker: TimePickerComponent =
  Platform.OS === 'android' ? DialogTimePicker : WheelTimePicker;
