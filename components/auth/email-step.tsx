import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { isPlausibleEmail, normalizeEmail } from '@/domain/sign-in';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { requestSignInCode } from '@/store/account-thunks';
import { getErrorCode } from '@/store/api/api-error';
import { selectIsSessionExpired } from '@/store/session-slice';

import { RideCollage } from './ride-collage';
import { StepHeading } from './step-heading';
import { useSignInErrorText } from './use-sign-in-error-text';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getErrorText = useSignInErrorText();
  const isExpired = useAppSelector(selectIsSessionExpired);
  const [input, setInput] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const { run, isRunning, error, clearError } = useAsyncAction();

  const email = normalizeEmail(input);
  const errorCode = error === null ? null : getErrorCode(error);
  const isInvalid = isMalformed || errorCode === 'invalid_input';

  function handleChange(text: string): void {
    setInput(text);
    setIsMalformed(false);
    clearError();
  }

  async function handleSubmit(): Promise<void> {
    if (!isPlausibleEmail(email)) setIsMalformed(true);
    else if (await run(() => dispatch(requestSignInCode(email)))) onCodeSent(email);
  }

  return (
    <>
      <StepHeading
        illustration={<RideCollage />}
        title={t(isExpired ? 'auth.email.expiredHeading' : 'auth.email.heading')}
        message={t(isExpired ? 'auth.email.expiredIntro' : 'auth.email.intro')}
      />
      <TextField
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        error={isInvalid ? t('auth.email.invalid') : undefined}
        value={input}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {error !== null && !isInvalid && <Notice tone="danger" message={getErrorText(error)} />}
      <Button label={t('auth.email.submit')} isLoading={isRunning} onPress={handleSubmit} />
      {errorCode === 'rate_limited' && (
        <Button
          variant="secondary"
          label={t('auth.email.haveCode')}
          onPress={() => onCodeSent(email)}
        />
      )}
      <View style={styles.legal}>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('auth.email.consent')}
        </AppText>
        <View style={styles.links}>
          {(['terms', 'privacy'] as const).map((documentId) => (
            <Button
              key={documentId}
              variant="text"
              size="small"
              label={t(`account.${documentId}.title`)}
              onPress={() => navigation.navigate('Document', { documentId })}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legal: { marginTop: 'auto', paddingTop: spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
