import {useEffect, useState} from 'react';

const debounceDelayMs = 250;

/** Returns `value` once it has stopped changing. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), debounceDelayMs);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
