import { useRef, useState } from 'react';

/** Runs `task` one call at a time and tracks its state. `task` resolves with false on failure. */
export function useAsyncTask(task: () => Promise<boolean>) {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  const isRunningRef = useRef(false);

  async function runTask() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('running');
    const hasSucceeded = await task();
    isRunningRef.current = false;
    setStatus(hasSucceeded ? 'idle' : 'failed');
  }

  return {
    isRunning: status === 'running',
    hasFailed: status === 'failed',
    startTask: () => void runTask(),
  };
}
