import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import type { Itinerary } from '@/domain/itinerary/types';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectPoisById } from '@/store/catalogue-slice';
import { stopRestored } from '@/store/itinerary-slice';

import { getStopName } from './stop-texts';

/** The stops that are done or skipped, the latest first. Each can be undone. */
export function HistoryList({
  itinerary: { history, settings },
}: {
  itinerary: Itinerary;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const poisById = useAppSelector(selectPoisById);
  if (history.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('itinerary.history.title')} count={history.length} />
      <ListGroup>
        {[...history].reverse().map(({ stop, outcome }) => {
          const name = getStopName(stop, poisById, t);
          return (
            <ListRow
              key={stop.id}
              title={name}
              subtitle={t(`itinerary.history.${outcome}`)}
              icon={outcome === 'done' ? 'check' : 'skip'}
              accent={outcome === 'done' ? 'green' : 'slate'}
              trailing={
                <IconButton
                  icon="undo"
                  variant="plain"
                  color="link"
                  label={t('itinerary.history.undo', { name })}
                  onPress={() => dispatch(stopRestored({ date: settings.date, stopId: stop.id }))}
                />
              }
            />
          );
        })}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
