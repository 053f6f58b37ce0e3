import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/theme';
import type { RoomType } from '@/store/api/generated';

import { PhotoCard } from './photo-card';

interface RoomCardProps {
  roomType: RoomType;
  children?: ReactNode;
}

export function RoomCard({ roomType, children }: RoomCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <PhotoCard photo={roomType.photos[0]} aspectRatio={1.9}>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {roomType.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {roomType.description}
        </AppText>
      </View>
      <View style={styles.facts}>
        <Pill icon="users" label={t('hotels.sleeps', { count: roomType.maxGuests })} />
        <Pill icon="ruler" label={t('hotels.size', { size: roomType.sizeSquareMetres })} />
      </View>
      {children}
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xxs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
