import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, renewed every `intervalMs`, for ages and countdowns. */
export function useNow(intervalMs = 30_000) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
