import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OriginPicker } from '@/components/transport/origin-picker';
import { TransportOptions } from '@/components/transport/transport-options';
import { TripForm } from '@/components/transport/trip-form';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { originChosen, selectTrip, type TripOrigin } from '@/store/transport-slice';

export function TransportScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { origin } = useAppSelector(selectTrip);
  const [isChangingOrigin, setIsChangingOrigin] = useState(false);

  function selectOrigin(selectedOrigin: TripOrigin): void {
    dispatch(originChosen(selectedOrigin));
    setIsChangingOrigin(false);
  }

  const cancelButton = (
    <IconButton
      icon="close"
      label={t('common.cancel')}
      onPress={() => setIsChangingOrigin(false)}
    />
  );

  return (
    <Screen title={t('transport.title')} headerRight={isChangingOrigin ? cancelButton : undefined}>
      {origin && !isChangingOrigin ? (
        <>
          <TripForm onChangeOrigin={() => setIsChangingOrigin(true)} />
          <TransportOptions origin={origin} />
        </>
      ) : (
        <OriginPicker onSelect={selectOrigin} />
      )}
    </Screen>
  );
}
