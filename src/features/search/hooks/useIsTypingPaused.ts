import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns true once `text` has not changed for DEBOUNCE_DELAY_MS. */
export function useIsTypingPaused(text: string): boolean {
  const [debouncedText, setDebouncedText] = useState<string | null>(null);

  useEffect(() => {
    const timerId = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [text]);

  return debouncedText === text;
}
