import { useRef, useState } from 'react';

interface AsyncAction {
  /** Resolves to whether `task` succeeded. A call made while another task runs is ignored. */
  run: (task: () => Promise<unknown>) => Promise<boolean>;
  isRunning: boolean;
  /** The rejection of the latest task, or null. */
  error: unknown;
  clearError: () => void;
}

/** Tracks the progress and failure of a submission. */
export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const isLocked = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<boolean> {
    if (isLocked.current) return false;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await task();
      return true;
    } catch (taskError) {
      setError(taskError);
      return false;
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
