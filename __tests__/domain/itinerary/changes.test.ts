import { sortChangesByImportance } from '@/domain/itinerary/changes';
import type { DroppedStop, ScheduleChange } from '@/domain/itinerary/types';

function createDrop(id: string, reason: DroppedStop['reason']): ScheduleChange {
  const stop: DroppedStop = {
    id,
    poiId: id,
    kind: 'ride',
    isRequired: false,
    isRepeat: false,
    reason,
  };
  return { type: 'dropped', stop };
}

test('a closure is listed before the changes that it caused', () => {
  const reorder: ScheduleChange = { type: 'reordered', savedMinutes: 0 };
  const drop = createDrop('carousel', 'no_time');
  const closure = createDrop('coaster', 'closed');

  expect(sortChangesByImportance([reorder, drop, closure])).toEqual([closure, drop, reorder]);
});
