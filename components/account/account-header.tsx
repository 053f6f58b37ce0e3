import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { spacing } from '@/constants/theme';
import { useIsSingleColumn } from '@/hooks/use-is-narrow';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsSignedIn, selectUser } from '@/store/session-slice';

export function AccountHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isSingleColumn = useIsSingleColumn();
  const title = user?.displayName || t('account.signedOut.title');

  return (
    <Card variant="tinted">
      <View style={styles.identity}>
        {!isSingleColumn && <IconBadge icon="user" accent="blue" size={64} />}
        <View style={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {user?.email ?? t('account.signedOut.message')}
          </AppText>
        </View>
      </View>
      {user && !isSignedIn && <AppText>{t('account.sessionExpired')}</AppText>}
      {isSignedIn ? (
        <Button
          variant="secondary"
          size="small"
          icon="edit"
          label={t(user?.displayName ? 'account.profile.edit' : 'account.profile.addName')}
          onPress={() => navigation.navigate('Profile')}
        />
      ) : (
        <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
