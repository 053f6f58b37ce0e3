import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { DeletionPreview } from '@/components/account/deletion-preview';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { showToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { deleteAccount } from '@/store/account-thunks';
import { getErrorCode } from '@/store/api/api-error';
import { useGetDeletionPreviewQuery } from '@/store/api/generated';
import { selectIsSessionExpired, selectIsSignedIn, selectUser } from '@/store/session-slice';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isExpired = useAppSelector(selectIsSessionExpired);

  if (isSignedIn) return <DeletionForm onDeleted={() => navigation.popTo('Account')} />;
  return (
    <Screen title={t('account.deletion.title')}>
      {isExpired && (
        <EmptyState
          icon="lock"
          title={t('auth.email.expiredHeading')}
          message={t('account.deletion.sessionExpired')}
          action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
    </Screen>
  );
}

function DeletionForm({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const email = useAppSelector((state) => selectUser(state)?.email);
  const preview = useGetDeletionPreviewQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isRunning, error } = useAsyncAction();

  async function handleConfirm(): Promise<void> {
    if (!(await run(() => dispatch(deleteAccount())))) return;
    onDeleted();
    showToast({ tone: 'success', message: t('account.deletion.done') });
  }

  if (preview.error && !isConfirming) {
    return (
      <Screen title={t('account.deletion.title')}>
        <ErrorState
          isOffline={getErrorCode(preview.error) === 'offline'}
          isRetrying={preview.isFetching}
          onRetry={preview.refetch}
        />
      </Screen>
    );
  }

  // A cached preview could omit a booking made since, so deletion waits for the current one.
  const items = preview.isFetching ? undefined : preview.data;
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.action')}
          isDisabled={!items}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon="trash"
          accent="orange"
          title={t('account.deletion.removedTitle')}
          subtitle={t('account.deletion.removed')}
        />
        <ListRow
          icon="document"
          accent="slate"
          title={t('account.deletion.keptTitle')}
          subtitle={t('account.deletion.kept')}
        />
      </ListGroup>
      {items ? (
        <DeletionPreview items={items} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={24} width="60%" />
          <Skeleton height={116} />
        </SkeletonGroup>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.cancel')}
        isDestructive
        isLoading={isRunning}
        error={error === null ? undefined : getErrorText(error)}
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
