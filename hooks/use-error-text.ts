import type { ParseKeys } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/store/api/api-error';

/** Returns a function that gives the translated text for a failed request's `error`. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => t(`errors.${getErrorCode(error)}` as ParseKeys, t('errors.unknown')),
    [t],
  );
}
