import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../utils/time';

/** Return the time in milliseconds, updated as each minute begins. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
