import type { ReactElement } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { useTheme } from '@/hooks/use-theme';

/** The QR standard asks for a margin of four modules, and a ticket's code is 21 modules wide. */
const QUIET_ZONE_RATIO = 4 / 21;

export function TicketQrCode({ code, size }: { code: string; size: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <QRCode
      value={code}
      size={size}
      quietZone={size * QUIET_ZONE_RATIO}
      color={colors.black}
      backgroundColor={colors.white}
    />
  );
}
