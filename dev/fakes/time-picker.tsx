import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { formatMinute, parseTime } from '@/domain/resort-time';
import type { TimePickerProps } from '@/services/time-picker';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** The native picker renders nothing in a browser; this one takes a typed `HH:MM`. */
export function FakeTimePicker({ label, minute, onChange }: TimePickerProps): ReactElement {
  return (
    <View style={{ padding: spacing.md }}>
      <TextField
        label={label}
        defaultValue={formatMinute(minute)}
        onChangeText={(text) => TIME_PATTERN.test(text) && onChange(parseTime(text))}
      />
    </View>
  );
}
