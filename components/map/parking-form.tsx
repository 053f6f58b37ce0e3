import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import type { Coordinates } from '@/domain/map/geometry';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectPois } from '@/store/catalogue-slice';
import { selectResortPosition } from '@/store/map-selectors';
import { parkingSpotRemoved, parkingSpotSaved, selectParkingSpot } from '@/store/parking-slice';

const MAX_NOTE_LENGTH = 60;

interface LocationOption {
  key: string;
  title: string;
  icon: IconName;
  coordinates: Coordinates;
  carParkId: string | null;
}

/** A saved exact position comes first, so that editing the note does not move the car. */
function useLocationOptions(): LocationOption[] {
  const { t } = useTranslation();
  const spot = useAppSelector(selectParkingSpot);
  const position = useAppSelector(selectResortPosition);
  const carParks = useAppSelector(selectPois).filter((poi) => poi.serviceKind === 'parking');

  const options: LocationOption[] = [];
  if (spot && spot.carParkId === null) {
    const title = t('map.parking.pinned');
    options.push({ key: 'saved', title, icon: 'car', coordinates: spot, carParkId: null });
  }
  if (position) {
    const title = t('map.parking.here');
    options.push({ key: 'here', title, icon: 'locate', coordinates: position, carParkId: null });
  }
  for (const poi of carParks) {
    options.push({
      key: poi.id,
      title: poi.name,
      icon: 'parking',
      coordinates: poi,
      carParkId: poi.id,
    });
  }
  return options;
}

interface ParkingFormProps {
  onSave: () => void;
  onRemove: () => void;
}

export function ParkingForm({ onSave, onRemove }: ParkingFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const spot = useAppSelector(selectParkingSpot);
  const options = useLocationOptions();
  const [selectedKey, setSelectedKey] = useState(spot?.carParkId);
  const [note, setNote] = useState(spot?.note ?? '');
  const selected = options.find((option) => option.key === selectedKey) ?? options[0];

  function saveSpot(): void {
    if (!selected) return;
    const { lat, lng } = selected.coordinates;
    dispatch(parkingSpotSaved({ lat, lng, carParkId: selected.carParkId, note: note.trim() }));
    onSave();
  }

  function removeSpot(): void {
    if (!spot) return;
    dispatch(parkingSpotRemoved());
    showToast({
      message: t('map.parking.removed'),
      action: { label: t('common.undo'), onPress: () => dispatch(parkingSpotSaved(spot)) },
    });
    onRemove();
  }

  return (
    <>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.key}
            icon={option.icon}
            accent="blue"
            title={option.title}
            isSelected={option === selected}
            onPress={() => setSelectedKey(option.key)}
          />
        ))}
      </ListGroup>
      <TextField
        label={t('map.parking.note')}
        placeholder={t('map.parking.notePlaceholder')}
        hint={t('map.parking.privacy')}
        maxLength={MAX_NOTE_LENGTH}
        returnKeyType="done"
        value={note}
        onChangeText={setNote}
      />
      <Button label={t('common.save')} isDisabled={!selected} onPress={saveSpot} />
      {spot && (
        <Button variant="dangerOutline" label={t('map.parking.remove')} onPress={removeSpot} />
      )}
    </>
  );
}
