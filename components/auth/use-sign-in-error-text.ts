import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/use-error-text';
import type { ApiError } from '@/store/api/api-error';

/** Like `useErrorText`, but a rate limit says how long to wait. */
export function useSignInErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorText = useErrorText();

  return (error) => {
    const { code, retryAfterSeconds } = error as ApiError;
    if (code !== 'rate_limited' || retryAfterSeconds === undefined) return getErrorText(error);
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return minuteCount > 60
      ? t('auth.rateLimitedHours', { count: Math.ceil(minuteCount / 60) })
      : t('auth.rateLimited', { count: minuteCount });
  };
}
