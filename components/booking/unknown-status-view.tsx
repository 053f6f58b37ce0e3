import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusHeading } from '@/components/payment/status-heading';
import { Screen } from '@/components/ui/screen';

interface UnknownStatusViewProps {
  title: string;
  /** What was booked. */
  children: ReactNode;
}

/** The screen of a booking whose status the server gained after this version of the app. */
export function UnknownStatusView({ title, children }: UnknownStatusViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={title}>
      <StatusHeading
        icon="info"
        accent="slate"
        title={t('bookings.unknownStatus.title')}
        message={t('bookings.unknownStatus.message')}
      />
      {children}
    </Screen>
  );
}
