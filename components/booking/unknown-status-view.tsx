import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusHeading } from '@/components/payment/status-heading';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';

interface UnknownStatusViewProps {
  title: string;
  /** What was booked. */
  children: ReactNode;
}

/** The screen of a booking whose status the server gained after this version of the app. */
export function UnknownStatusView({ title, children }: UnknownStatusViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={title}
      footer={
        <Button
          variant="secondary"
          icon="phone"
          label={t('account.help.contact')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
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
