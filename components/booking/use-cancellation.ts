import { useState } from 'react';

import { useOnlineAction } from '@/components/poi/use-online-action';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useErrorText } from '@/hooks/use-error-text';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useAppStore } from '@/hooks/use-store';
import { selectIsSessionExpired } from '@/store/session-slice';

interface Cancellation {
  /** Opens the confirmation sheet, after sign-in if there is no session. */
  requestConfirmation: () => void;
  /** The state and handlers of the `ConfirmSheet`. */
  sheetProps: {
    isOpen: boolean;
    isLoading: boolean;
    error: string | undefined;
    onConfirm: () => void;
    onClose: () => void;
  };
}

/** Runs `cancelBooking`, which rejects with an ApiError, after a confirmation. */
export function useCancellation(cancelBooking: () => Promise<unknown>): Cancellation {
  const store = useAppStore();
  const getErrorText = useErrorText();
  const requireSignIn = useRequireSignIn();
  const runOnline = useOnlineAction();
  const { run, isRunning, error, clearError } = useAsyncAction();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    clearError();
    setIsOpen(true);
  }

  async function confirmCancellation(): Promise<void> {
    if (await run(cancelBooking)) {
      setIsOpen(false);
    } else if (selectIsSessionExpired(store.getState())) {
      // The sheet is a modal, which would cover the sign-in screen.
      setIsOpen(false);
      await requireSignIn(openSheet);
    }
  }

  return {
    requestConfirmation: () => runOnline(() => void requireSignIn(openSheet)),
    sheetProps: {
      isOpen,
      isLoading: isRunning,
      error: error ? getErrorText(error) : undefined,
      onConfirm: confirmCancellation,
      onClose: () => setIsOpen(false),
    },
  };
}
