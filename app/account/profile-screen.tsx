import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { MAX_NAME_LENGTH, validateProfile } from '@/domain/profile';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { updateProfile } from '@/store/account-thunks';
import { selectUser } from '@/store/session-slice';

export function ProfileScreen(): ReactElement {
  const userId = useAppSelector((state) => selectUser(state)?.id);
  // What was typed for one account must not be saved to another that signs in meanwhile.
  return <ProfileForm key={userId} />;
}

function ProfileForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const requireSignIn = useRequireSignIn();
  const user = useAppSelector(selectUser);
  const [initialForm] = useState({
    displayName: user?.displayName ?? '',
    phone: user?.phone ?? '',
  });
  const [form, setForm] = useState(initialForm);
  const [status, setStatus] = useState<'editing' | 'submitted' | 'saved'>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { run, isRunning, error } = useAsyncAction();
  const phoneInput = useRef<TextInput>(null);

  const errors = status === 'editing' ? {} : validateProfile(form);
  const isChanged =
    form.displayName !== initialForm.displayName || form.phone !== initialForm.phone;

  usePreventRemove(isChanged && status !== 'saved', ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [navigation, status]);

  async function saveProfile(): Promise<void> {
    await dispatch(updateProfile(form));
    showToast({ tone: 'success', message: t('account.profile.saved') });
    setStatus('saved');
  }

  function handleSubmit(): void {
    setStatus('submitted');
    const isValid = Object.keys(validateProfile(form)).length === 0;
    if (isValid) void requireSignIn(() => run(saveProfile));
  }

  return (
    <Screen
      title={t('account.profile.title')}
      footer={
        <>
          {error !== null && <Notice tone="danger" message={getErrorText(error)} />}
          <Button label={t('common.save')} isLoading={isRunning} onPress={handleSubmit} />
        </>
      }
    >
      <ListGroup>
        <ListRow icon="mail" accent="blue" title={t('auth.email.label')} subtitle={user?.email} />
      </ListGroup>
      <TextField
        label={t('account.profile.name')}
        hint={t('account.profile.nameHint')}
        error={
          errors.displayName &&
          t(`account.profile.${errors.displayName}`, { maxLength: MAX_NAME_LENGTH })
        }
        value={form.displayName}
        onChangeText={(displayName) => setForm({ ...form, displayName })}
        onSubmitEditing={() => phoneInput.current?.focus()}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <TextField
        ref={phoneInput}
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        error={errors.phone && t(`account.profile.${errors.phone}`)}
        value={form.phone}
        onChangeText={(phone) => setForm({ ...form, phone })}
        inputMode="tel"
        autoComplete="tel"
      />
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title={t('account.profile.discardTitle')}
        message={t('account.profile.discardMessage')}
        confirmLabel={t('account.profile.discard')}
        cancelLabel={t('account.profile.keepEditing')}
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
