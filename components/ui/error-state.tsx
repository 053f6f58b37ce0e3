import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  isOffline?: boolean;
  title?: string;
  message?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({
  isOffline = false,
  title,
  message,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      accent={isOffline ? 'violet' : 'orange'}
      title={title ?? t(isOffline ? 'common.offline' : 'common.errorTitle')}
      message={message ?? t(isOffline ? 'common.offlineMessage' : 'common.errorMessage')}
      action={{ label: t('common.retry'), isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
