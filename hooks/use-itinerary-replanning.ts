import { useEffect } from 'react';

import {
  replanItinerary,
  selectReplanTriggers,
  type ReplanTrigger,
} from '@/store/itinerary-planning';

import { useAppStore } from './use-store';

/** Keeps the schedule of every upcoming itinerary current, one solver run at a time. */
export function useItineraryReplanning(): void {
  const store = useAppStore();

  useEffect(() => {
    const handledTriggers = new WeakSet<ReplanTrigger>();
    let isRunning = false;
    let isStopped = false;

    async function replanNext(): Promise<void> {
      if (isRunning || isStopped) return;
      const trigger = selectReplanTriggers(store.getState()).find(
        (other) => !handledTriggers.has(other),
      );
      if (!trigger) return;
      handledTriggers.add(trigger);
      isRunning = true;
      await store.dispatch(replanItinerary(trigger.date));
      isRunning = false;
      void replanNext();
    }

    const unsubscribe = store.subscribe(() => void replanNext());
    void replanNext();
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }, [store]);
}
