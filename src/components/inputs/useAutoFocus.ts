import {createContext, useContext, useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';

/** True inside a modal that is still opening. Android shows no keyboard for a focus at that time. */
export const IsModalOpeningContext = createContext(false);

/** Replaces TextInput's own `autoFocus`. Returns the ref for that input. */
export function useAutoFocus(isEnabled = false) {
  const inputRef = useRef<TextInput>(null);
  const isModalOpening = useContext(IsModalOpeningContext);
  useEffect(() => {
    if (isEnabled && !isModalOpening) {
      inputRef.current?.focus();
    }
  }, [isEnabled, isModalOpening]);
  return inputRef;
}
