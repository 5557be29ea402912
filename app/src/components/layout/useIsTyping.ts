import { useEffect, useState } from 'react';

const TYPING_TIMEOUT_MS = 400;

/** True from a change of `text` until it has been unchanged for TYPING_TIMEOUT_MS. */
export function useIsTyping(text: string | undefined): boolean {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== debouncedText;
}
