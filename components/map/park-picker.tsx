import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Park } from '@/store/api/generated';
import { selectParks } from '@/store/catalogue-slice';

const PARK_SYMBOLS = {
  theme: { icon: 'attraction', accent: 'violet' },
  motor: { icon: 'raceFlag', accent: 'orange' },
  water: { icon: 'waves', accent: 'teal' },
} as const;

interface ParkPickerProps {
  park: Park;
  onChange: (park: Park) => void;
}

export function ParkPicker({ park, onChange }: ParkPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const parks = useAppSelector(selectParks);
  const [isOpen, setIsOpen] = useState(false);

  function choosePark(option: Park): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Touchable
        aria-label={t('map.parkButton', { name: park.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
          {park.name}
        </AppText>
        <Icon name="chevronDown" size={20} color={colors.text} />
      </Touchable>
      <Sheet isOpen={isOpen} title={t('map.choosePark')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {parks.map((option) => (
            <ListRow
              key={option.id}
              {...PARK_SYMBOLS[option.kind]}
              title={option.name}
              isSelected={option.id === park.id}
              onPress={() => choosePark(option)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, sizes, spacing }) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  name: { flex: 1 },
}));
