import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/services/crash-reporter';

test('Sentry is not started without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report keeps its screen tag and loses the user and the request', () => {
  createCrashReporter('https://key@sentry.test/1');
  const [{ beforeSend }] = jest.mocked(Sentry.init).mock.calls[0];

  const event = beforeSend({ tags: { screen: 'Home' }, user: { id: 'u1' }, request: { url: '/' } });

  expect(event).toEqual({ tags: { screen: 'Home' } });
});
