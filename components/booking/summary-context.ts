import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/use-format';
import { useAppSelector } from '@/hooks/use-store';
import type { Catalogue } from '@/store/api/generated';
import { selectCatalogue } from '@/store/catalogue-slice';
import type { Formatters } from '@/utils/format';

/** What a mapper needs to turn an API record into a `BookingSummary`. */
export interface SummaryContext extends Formatters {
  t: TFunction;
  /** A booking can outlive its catalogue entry, and must still be shown. */
  catalogue: Catalogue | null;
}

export function useSummaryContext(): SummaryContext {
  const { t } = useTranslation();
  const formatters = useFormat();
  const catalogue = useAppSelector(selectCatalogue);
  return useMemo(() => ({ ...formatters, t, catalogue }), [catalogue, formatters, t]);
}
