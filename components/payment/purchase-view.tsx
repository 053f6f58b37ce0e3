import { type ReactElement, type ReactNode, useState } from 'react';

import { UnknownStatusView } from '@/components/booking/unknown-status-view';
import type { ButtonAction } from '@/components/ui/button';
import { getPurchaseState, type Purchase, type PurchaseKind } from '@/domain/bookings/purchase';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsPaymentBrowserOpen } from '@/store/payment-slice';

import { CancelledView } from './cancelled-view';
import { FailedView } from './failed-view';
import { PendingView } from './pending-view';

interface PurchaseViewProps {
  kind: PurchaseKind;
  purchase: Purchase;
  title: string;
  /** What is being bought, shown in every state but `confirmed`. */
  summary: ReactNode;
  /** Starts a new purchase in place of one that failed or was cancelled. */
  restartAction: ButtonAction;
  /** Renders the whole screen. `isJustPaid` is true if it was confirmed while on display. */
  renderConfirmed: (isJustPaid: boolean) => ReactElement;
}

/** The screen of a purchase in each of its states. */
export function PurchaseView({
  kind,
  purchase,
  title,
  summary,
  restartAction,
  renderConfirmed,
}: PurchaseViewProps): ReactElement {
  const state = getPurchaseState(purchase);
  const isBrowserOpen = useAppSelector(selectIsPaymentBrowserOpen);
  const [initialState] = useState(state);

  switch (state) {
    case 'confirmed':
      return renderConfirmed(initialState !== 'confirmed' && !isBrowserOpen);
    case 'pending':
      return (
        <PendingView kind={kind} purchase={purchase}>
          {summary}
        </PendingView>
      );
    case 'failed':
    case 'unconfirmed':
      return (
        <FailedView kind={kind} purchase={purchase} restartAction={restartAction}>
          {summary}
        </FailedView>
      );
    case 'cancelled':
    case 'refunded':
      return (
        <CancelledView title={title} purchase={purchase} restartAction={restartAction}>
          {summary}
        </CancelledView>
      );
    case 'unknown':
      return <UnknownStatusView title={title}>{summary}</UnknownStatusView>;
  }
}
