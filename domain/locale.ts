export const LOCALES = ['es', 'en', 'ca', 'fr'] as const;

export type Locale = (typeof LOCALES)[number];

function isLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the first supported of the phone's `languageCodes`, or English. */
export function resolveLocale(languageCodes: (string | null)[]): Locale {
  return languageCodes.find(isLocale) ?? 'en';
}
