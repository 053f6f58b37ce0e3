import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';

import { resolveLocale } from '@/domain/locale';
import { i18n } from '@/i18n';
import { deviceLocaleChanged, selectLocale } from '@/store/settings-slice';

import { useAppDispatch, useAppSelector } from './use-store';

/** Keeps the interface in the chosen language, or in the phone's when none is chosen. */
export function useLocaleSync(): void {
  const dispatch = useAppDispatch();
  const deviceLocale = resolveLocale(useLocales().map(({ languageCode }) => languageCode));
  const locale = useAppSelector(selectLocale);

  useEffect(() => void dispatch(deviceLocaleChanged(deviceLocale)), [deviceLocale, dispatch]);
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
}
