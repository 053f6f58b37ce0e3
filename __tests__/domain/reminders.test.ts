import { diffNotifications, MAX_SCHEDULED_COUNT } from '@/domain/reminders';
import { HOUR_MS } from '@/domain/resort-time';

const NOW = Date.parse('2027-07-10T09:00:00Z');

function createNotification(id: string, hoursAhead = 1) {
  return { id, title: 'Circo', body: 'At 12:00', path: '/', firesAt: NOW + hoursAhead * HOUR_MS };
}

const NO_CHANGES = { idsToCancel: [], toSchedule: [] };

test('an unchanged notification is scheduled again without being cancelled', () => {
  const changes = diffNotifications([createNotification('a')], [createNotification('a')], NOW);

  expect(changes).toEqual({ idsToCancel: [], toSchedule: [createNotification('a')] });
});

test('a notification whose time changed is replaced', () => {
  const moved = createNotification('a', 2);

  const changes = diffNotifications([createNotification('a')], [moved], NOW);

  expect(changes).toEqual({ idsToCancel: ['a'], toSchedule: [moved] });
});

test('a delivered notification is not scheduled again', () => {
  expect(diffNotifications([], [createNotification('a', -0.1)], NOW)).toEqual(NO_CHANGES);
});

test('a notification that the system has yet to deliver is not cancelled', () => {
  const due = createNotification('a', -0.1);

  expect(diffNotifications([due], [due], NOW)).toEqual(NO_CHANGES);
});

test('only the earliest notifications are scheduled when there are too many', () => {
  const earliest = Array.from({ length: MAX_SCHEDULED_COUNT }, (_, index) =>
    createNotification(String(index), index + 1),
  );

  const { toSchedule } = diffNotifications([], [createNotification('last', 100), ...earliest], NOW);

  expect(toSchedule).toEqual(earliest);
});
