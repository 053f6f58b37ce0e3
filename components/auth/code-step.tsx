import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { playHaptic } from '@/components/ui/haptics';
import { IconBadge } from '@/components/ui/icon-badge';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';
import { CODE_LENGTH } from '@/domain/sign-in';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch } from '@/hooks/use-store';
import { requestSignInCode, signIn } from '@/store/account-thunks';
import { getErrorCode } from '@/store/api/api-error';

import { CodeInput } from './code-input';
import { ResendButton } from './resend-button';
import { StepHeading } from './step-heading';
import { useSignInErrorText } from './use-sign-in-error-text';

const isCodeRefusal = (error: unknown) =>
  ['code_incorrect', 'code_expired'].includes(getErrorCode(error));

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useSignInErrorText();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const { run, isRunning, error, clearError } = useAsyncAction();

  async function verifyCode(completeCode: string): Promise<void> {
    try {
      await dispatch(signIn(email, completeCode));
    } catch (signInError) {
      void playHaptic('error');
      // After a network failure the digits stay, ready for another attempt.
      if (isCodeRefusal(signInError)) setCode('');
      throw signInError;
    }
  }

  async function resendCode(): Promise<void> {
    setCode('');
    await dispatch(requestSignInCode(email));
    setSentAt(Date.now());
    showToast({ tone: 'success', message: t('auth.code.resent') });
  }

  function handleChange(nextCode: string): void {
    if (isRunning || nextCode === code) return;
    setCode(nextCode);
    clearError();
    if (nextCode.length === CODE_LENGTH) void run(() => verifyCode(nextCode));
  }

  return (
    <>
      <StepHeading
        illustration={<IconBadge icon="mail" accent="violet" size={64} />}
        title={t('auth.code.heading')}
        message={t('auth.code.intro', { email })}
      />
      <CodeInput code={code} isInvalid={isCodeRefusal(error)} onChange={handleChange} />
      {error !== null && <Notice tone="danger" message={getErrorText(error)} />}
      {code.length === CODE_LENGTH || isRunning ? (
        <Button
          label={t(isRunning ? 'common.loading' : 'common.retry')}
          isLoading={isRunning}
          onPress={() => run(() => verifyCode(code))}
        />
      ) : (
        <ResendButton
          sentAt={getErrorCode(error) === 'code_expired' ? null : sentAt}
          onPress={() => run(resendCode)}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('auth.code.spamHint')}
      </AppText>
      <Button
        variant="text"
        size="small"
        label={t('auth.code.changeEmail')}
        onPress={onChangeEmail}
      />
    </>
  );
}
