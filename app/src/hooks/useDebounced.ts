import {useEffect, useState} from 'react';

/** The value, once it has stayed the same for this long. */
export function useDebounced<Value>(
  value: Value,
  delayMs: number,
  initial = value,
): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
