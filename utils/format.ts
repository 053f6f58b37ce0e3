import type { Locale } from '@/domain/locale';

const LANGUAGE_TAGS = { es: 'es-ES', en: 'en-GB', ca: 'ca-ES', fr: 'fr-FR' };

const DATE_OPTIONS = {
  /** Sat */
  weekday: { weekday: 'short' },
  /** Jul */
  month: { month: 'short' },
  /** 17 Jul */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 17 Jul 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 17 Jul */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 17 July */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 17 July 2027 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_OPTIONS;

export interface Formatters {
  locale: Locale;
  /** €252.00 */
  formatPrice(cents: number): string;
  /** €68, with decimals only when there are cents. */
  formatShortPrice(cents: number): string;
  /** Formats a `YYYY-MM-DD` date. */
  formatDate(date: string, style?: DateStyle): string;
  /** 45 min, 2 h, 2 h 05 min */
  formatDuration(minutes: number): string;
  /** 80 m, 1.2 km, 240 km */
  formatDistance(metres: number): string;
}

function formatDuration(minutes: number): string {
  const hourCount = Math.floor(Math.round(minutes) / 60);
  const minuteCount = Math.round(minutes) % 60;
  if (hourCount === 0) return `${minuteCount} min`;
  if (minuteCount === 0) return `${hourCount} h`;
  return `${hourCount} h ${String(minuteCount).padStart(2, '0')} min`;
}

export function createFormatters(locale: Locale): Formatters {
  const createNumberFormat = (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(LANGUAGE_TAGS[locale], options);
  const euros = { style: 'currency', currency: 'EUR' } as const;
  const priceFormat = createNumberFormat(euros);
  const wholePriceFormat = createNumberFormat({
    ...euros,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const decimalFormat = createNumberFormat({ maximumFractionDigits: 1 });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const getDateFormat = (style: DateStyle) =>
    (dateFormats[style] ??= new Intl.DateTimeFormat(LANGUAGE_TAGS[locale], {
      ...DATE_OPTIONS[style],
      timeZone: 'UTC',
    }));

  return {
    locale,
    formatPrice: (cents) => priceFormat.format(cents / 100),
    formatShortPrice: (cents) =>
      (cents % 100 === 0 ? wholePriceFormat : priceFormat).format(cents / 100),
    formatDate: (date, style = 'short') => getDateFormat(style).format(Date.parse(date)),
    formatDuration,
    formatDistance: (metres) => {
      if (metres < 995) return `${Math.round(metres / 10) * 10} m`;
      const kilometres = metres / 1000;
      return `${decimalFormat.format(kilometres < 10 ? kilometres : Math.round(kilometres))} km`;
    },
  };
}
