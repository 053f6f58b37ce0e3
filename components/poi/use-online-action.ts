import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useAppStore } from '@/hooks/use-store';
import { selectIsOffline } from '@/store/connectivity-slice';

/** Returns a function that runs `action`, or explains that it needs a connection. */
export function useOnlineAction(): (action: () => void) => void {
  const { t } = useTranslation();
  const store = useAppStore();

  return (action) => {
    if (selectIsOffline(store.getState())) {
      showToast({
        tone: 'warning',
        icon: 'offline',
        title: t('common.offline'),
        message: t('poi.needsConnection'),
      });
    } else {
      action();
    }
  };
}
