import { useEffect, useState } from 'react';

/** Returns the whole seconds left until deadlineMs, and re-renders as they pass. */
export function useCountdown(deadlineMs: number): number {
  const [, setTickCount] = useState(0);
  const secondsLeft = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return secondsLeft;
}
