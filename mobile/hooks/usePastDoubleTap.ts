import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** False while a second tap on the button that led here could still land on whatever took its place. */
export function usePastDoubleTap(): boolean {
  const [past, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return past;
}
