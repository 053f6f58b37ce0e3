import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles } from '@/hooks/use-theme';

import { Notice, type NoticeProps } from './notice';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

type ToastOptions = Omit<NoticeProps, 'style'>;

function ToastNotice({ action, ...noticeProps }: ToastOptions): ReactElement {
  const styles = useStyles();

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Notice
      {...noticeProps}
      action={action && { label: action.label, onPress: handleAction }}
      style={styles.toast}
    />
  );
}

export const toastConfig: ToastConfig = {
  notice: ({ isVisible, props }) =>
    isVisible ? <ToastNotice {...(props as ToastOptions)} /> : null,
};

export function showToast({
  position = 'top',
  ...options
}: ToastOptions & { position?: 'top' | 'bottom' }): void {
  Toast.show({
    type: 'notice',
    position,
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  toast: { alignSelf: 'stretch', marginHorizontal: spacing.gutter, boxShadow: shadows.floating },
}));
