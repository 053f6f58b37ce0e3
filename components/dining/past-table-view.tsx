import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingsNotice } from '@/components/booking/bookings-notice';
import { StatusHeading } from '@/components/payment/status-heading';
import { BookTableButton } from '@/components/poi/poi-actions';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import type { Accent } from '@/constants/theme';
import type { TableOutcome } from '@/domain/dining/bookings';
import type { Poi, TableBooking } from '@/store/api/generated';

import { TableCard } from './table-card';

type KnownOutcome = Exclude<TableOutcome, 'unknown'>;

const OUTCOME_SYMBOLS: Record<KnownOutcome, { icon: IconName; accent: Accent }> = {
  cancelled: { icon: 'close', accent: 'slate' },
  cancelledByResort: { icon: 'warning', accent: 'orange' },
  completed: { icon: 'dining', accent: 'green' },
  missed: { icon: 'clock', accent: 'slate' },
  ended: { icon: 'calendar', accent: 'blue' },
};

interface PastTableViewProps {
  booking: TableBooking;
  restaurant: Poi | undefined;
  outcome: KnownOutcome;
}

export function PastTableView({ booking, restaurant, outcome }: PastTableViewProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const footer = restaurant?.tableService ? (
    <BookTableButton restaurantId={restaurant.id} label={t('dining.booking.bookAgain')} />
  ) : (
    <Button label={t('dining.form.allRestaurants')} onPress={() => navigate('Dining')} />
  );

  return (
    <Screen title={t('dining.booking.title')} banner={<BookingsNotice />} footer={footer}>
      <StatusHeading
        {...OUTCOME_SYMBOLS[outcome]}
        title={t(`dining.booking.${outcome}Title`)}
        message={t(`dining.booking.${outcome}`)}
      />
      <TableCard booking={booking} restaurant={restaurant} />
    </Screen>
  );
}
