import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { AccountHeader } from '@/components/account/account-header';
import { LANGUAGE_NAMES, LanguageSheet } from '@/components/account/language-sheet';
import { SignOutSheet } from '@/components/account/sign-out-sheet';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppSelector } from '@/hooks/use-store';
import { selectUser } from '@/store/session-slice';
import { selectLocale } from '@/store/settings-slice';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const hasAccount = useAppSelector((state) => selectUser(state) !== null);
  const locale = useAppSelector(selectLocale);
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('account.title')}>
      <AccountHeader />
      <ListGroup title={t('account.sections.visit')}>
        <ListRow
          icon="heart"
          accent="pink"
          title={t('favourites.title')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <ListRow
          icon="users"
          accent="violet"
          title={t('account.party')}
          onPress={() => navigation.navigate('Party')}
        />
        <ListRow
          icon="help"
          accent="teal"
          title={t('account.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      </ListGroup>
      <ListGroup title={t('account.sections.settings')}>
        <ListRow
          icon="globe"
          accent="blue"
          title={t('account.language.title')}
          value={LANGUAGE_NAMES[locale]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="bell"
          accent="violet"
          title={t('account.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListGroup>
      {hasAccount && (
        <ListGroup>
          <ListRow
            icon="signOut"
            accent="slate"
            title={t('account.signOut.action')}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon="trash"
            accent="orange"
            title={t('account.deletion.title')}
            isDestructive
            onPress={() => requireSignIn(() => navigation.navigate('DeleteAccount'))}
          />
        </ListGroup>
      )}
      <LanguageSheet isOpen={openSheet === 'language'} onClose={closeSheet} />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
