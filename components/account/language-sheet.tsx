import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { type Locale, LOCALES } from '@/domain/locale';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { localeChosen, selectLocale } from '@/store/settings-slice';

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  es: 'Español',
  en: 'English',
  ca: 'Català',
  fr: 'Français',
};

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLocale = useAppSelector(selectLocale);

  function handleSelect(locale: Locale): void {
    dispatch(localeChosen(locale));
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('account.language.title')} onClose={onClose}>
      <ListGroup>
        {LOCALES.map((locale) => (
          <ListRow
            key={locale}
            title={LANGUAGE_NAMES[locale]}
            isSelected={locale === currentLocale}
            onPress={() => handleSelect(locale)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('account.language.hint')}
      </AppText>
    </Sheet>
  );
}
