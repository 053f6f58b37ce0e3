import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { findParks } from '@/components/tickets/order-texts';
import { TicketForm } from '@/components/tickets/ticket-form';
import { Screen } from '@/components/ui/screen';
import { getLineParkIds, getLineQuantities } from '@/domain/bookings/tickets';
import { useAppSelector } from '@/hooks/use-store';
import { selectBooking } from '@/store/bookings-slice';
import { selectCatalogue } from '@/store/catalogue-slice';

const DEFAULT_QUANTITIES = { adult: 1, child: 0, senior: 0 };

export function TicketsScreen({ route }: StackScreenProps<'Tickets'>): ReactElement {
  const { parkId = '', templateOrderId = '', hasAllParks = false } = route.params ?? {};
  const { t } = useTranslation();
  const parks = useAppSelector(selectCatalogue)?.parks;
  const template = useAppSelector((state) => selectBooking(state, 'tickets', templateOrderId));

  if (!parks) {
    return (
      <Screen title={t('tickets.title')}>
        <CatalogueGate />
      </Screen>
    );
  }

  const requestedParks = hasAllParks
    ? parks
    : findParks(parks, template ? getLineParkIds(template.lines) : [parkId]);
  const initialParks = requestedParks.length > 0 ? requestedParks : parks.slice(0, 1);
  return (
    <TicketForm
      key={`${parkId}/${templateOrderId}/${hasAllParks}`}
      parks={parks}
      initialParkIds={initialParks.map((park) => park.id)}
      initialQuantities={template ? getLineQuantities(template.lines) : DEFAULT_QUANTITIES}
    />
  );
}
