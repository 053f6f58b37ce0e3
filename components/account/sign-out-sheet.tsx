import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { signOut } from '@/store/account-thunks';
import { selectIsOffline } from '@/store/connectivity-slice';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { run, isRunning } = useAsyncAction();

  async function handleConfirm(): Promise<void> {
    if (!(await run(() => dispatch(signOut())))) return;
    onClose();
    showToast({ tone: 'success', message: t('account.signOut.done') });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('account.signOut.title')}
      message={t(isOffline ? 'account.signOut.offlineMessage' : 'account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      cancelLabel={t('account.signOut.cancel')}
      isDestructive={isOffline}
      isLoading={isRunning}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
