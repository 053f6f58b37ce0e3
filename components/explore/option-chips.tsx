import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { toggleValue } from '@/domain/poi/filters';

interface OptionChipsProps<Value extends string> {
  title?: string;
  options: readonly Value[];
  selection: readonly Value[];
  getLabel: (value: Value) => string;
  getIcon?: (value: Value) => IconName;
  onChange: (selection: Value[]) => void;
  /** Further chips of the same group. */
  children?: ReactNode;
}

export function OptionChips<Value extends string>({
  title,
  options,
  selection,
  getLabel,
  getIcon,
  onChange,
  children,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <ChipGroup title={title}>
      {options.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          icon={getIcon?.(value)}
          isSelected={selection.includes(value)}
          onPress={() => onChange(toggleValue(selection, value))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
