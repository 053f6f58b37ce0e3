import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NoBookings({ period }: { period: 'upcoming' | 'past' }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  return (
    <EmptyState
      icon={period === 'upcoming' ? 'ticket' : 'calendar'}
      title={t(`bookings.empty.${period}.title`)}
      message={t(`bookings.empty.${period}.message`)}
      action={{ label: t('poi.buyTickets'), onPress: () => navigate('Tickets') }}
      secondaryAction={{ label: t('bookings.empty.findHotel'), onPress: () => navigate('Hotels') }}
    />
  );
}
