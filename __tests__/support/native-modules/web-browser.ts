import { act } from '@testing-library/react-native';

let resolveSession: ((result: { type: string }) => void) | undefined;

export const webBrowserModule = {
  openAuthSessionAsync: jest.fn(() => new Promise((resolve) => (resolveSession = resolve))),
};

/** Closes the payment page. Android reports `dismiss` whatever the payment's result. */
export async function closeBrowser(type: 'success' | 'cancel' | 'dismiss' = 'dismiss') {
  await act(async () => resolveSession?.({ type }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}
