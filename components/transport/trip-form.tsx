import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Counter } from '@/components/ui/counter';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hasCarChanged, selectTrip, tripPartySizeChanged } from '@/store/transport-slice';

const MAX_PARTY_SIZE = 12;

export function TripForm({ onChangeOrigin }: { onChangeOrigin: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { origin, partySize, hasCar } = useAppSelector(selectTrip);

  return (
    <ListGroup>
      <ListRow
        icon="pin"
        accent="blue"
        title={origin?.name ?? t('transport.currentLocation')}
        subtitle={t('transport.changeOrigin')}
        onPress={onChangeOrigin}
      />
      <View style={styles.counter}>
        <Counter
          label={t('transport.travellers')}
          value={partySize}
          min={1}
          max={MAX_PARTY_SIZE}
          onChange={(value) => dispatch(tripPartySizeChanged(value))}
        />
      </View>
      <SwitchRow
        title={t('transport.hasCar')}
        value={hasCar}
        onValueChange={(value) => dispatch(hasCarChanged(value))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
