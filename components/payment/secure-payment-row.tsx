import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

export function SecurePaymentRow(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="shield"
      accent="teal"
      title={t('bookings.payment.secureTitle')}
      subtitle={t('bookings.payment.secure')}
    />
  );
}
