import type { Locale } from '@/domain/locale';
import { selectLocale } from '@/store/settings-slice';
import { createFormatters, type Formatters } from '@/utils/format';

import { useAppSelector } from './use-store';

const formattersByLocale: Partial<Record<Locale, Formatters>> = {};

function getFormatters(locale: Locale): Formatters {
  return (formattersByLocale[locale] ??= createFormatters(locale));
}

export function useFormat(): Formatters {
  return getFormatters(useAppSelector(selectLocale));
}
