import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  /** The device timestamp of the latest code, or null if a new one may be requested at once. */
  sentAt: number | null;
  onPress: () => void;
}

export function ResendButton({ sentAt, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  // Timers pause while the visitor is in the mail app, so each tick reads the clock.
  const [now, setNow] = useState(Date.now);
  const elapsedSeconds = sentAt === null ? Infinity : Math.max(0, (now - sentAt) / 1000);
  const remainingSeconds = Math.ceil(RESEND_DELAY_SECONDS - elapsedSeconds);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="tinted"
      label={
        isWaiting ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')
      }
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
