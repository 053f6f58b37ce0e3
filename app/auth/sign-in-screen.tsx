import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CodeStep } from '@/components/auth/code-step';
import { EmailStep } from '@/components/auth/email-step';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsSignedIn, selectUser } from '@/store/session-slice';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const knownEmail = useAppSelector((state) => selectUser(state)?.email);
  const [email, setEmail] = useState(knownEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isFocused, isSignedIn, navigation]);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen title={t('auth.title')}>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
