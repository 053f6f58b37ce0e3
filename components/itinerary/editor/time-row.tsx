import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Accent } from '@/constants/theme';
import { toServiceMinute } from '@/domain/itinerary/service-day';
import { formatMinute, MINUTES_PER_DAY } from '@/domain/resort-time';
import { useServices } from '@/hooks/use-services';

interface TimeRowProps {
  label: string;
  icon?: IconName;
  accent?: Accent;
  /** Minutes from midnight of the service date. */
  minute: number;
  isOpen: boolean;
  onChange: (minute: number) => void;
  onOpenChange: (isOpen: boolean) => void;
}

export function TimeRow({
  label,
  icon,
  accent,
  minute,
  isOpen,
  onChange,
  onOpenChange,
}: TimeRowProps): ReactElement {
  const { TimePicker } = useServices();

  return (
    <View>
      <ListRow
        title={label}
        icon={icon}
        accent={accent}
        value={formatMinute(minute)}
        onPress={() => onOpenChange(!isOpen)}
      />
      {isOpen && (
        <TimePicker
          label={label}
          minute={minute % MINUTES_PER_DAY}
          onChange={(pickedMinute) => onChange(toServiceMinute(pickedMinute))}
          onClose={() => onOpenChange(false)}
        />
      )}
    </View>
  );
}
