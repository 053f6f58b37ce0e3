import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { isLocationGranted } from '@/domain/map/location';
import { useServices } from '@/hooks/use-services';
import type { TripOrigin } from '@/store/transport-slice';

import { OriginResults } from './origin-results';

type LocatingState = 'idle' | 'locating' | 'refused' | 'failed';

export function OriginPicker({
  onSelect,
}: {
  onSelect: (origin: TripOrigin) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const [query, setQuery] = useState('');
  const [locatingState, setLocatingState] = useState<LocatingState>('idle');

  function selectOrigin(origin: TripOrigin): void {
    Keyboard.dismiss();
    onSelect(origin);
  }

  async function selectCurrentPosition(): Promise<void> {
    setLocatingState('locating');
    try {
      const isGranted =
        isLocationGranted(await location.getAccess()) ||
        isLocationGranted(await location.requestAccess());
      if (isGranted) selectOrigin({ ...(await location.getCurrentPosition()), name: null });
      else setLocatingState('refused');
    } catch {
      setLocatingState('failed');
    }
  }

  return (
    <>
      <SearchField
        label={t('transport.originLabel')}
        placeholder={t('transport.originPlaceholder')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() ? (
        <OriginResults query={query.trim()} onSelect={selectOrigin} />
      ) : (
        <>
          <Button
            variant="tinted"
            icon="locate"
            label={t('transport.useLocation')}
            isLoading={locatingState === 'locating'}
            onPress={selectCurrentPosition}
          />
          {(locatingState === 'refused' || locatingState === 'failed') && (
            <Notice tone="warning" message={t(`transport.location.${locatingState}`)} />
          )}
          <EmptyState
            icon="bus"
            accent="teal"
            title={t('transport.introTitle')}
            message={t('transport.introMessage')}
          />
        </>
      )}
    </>
  );
}
