import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** The same object for as long as its content is the same, so that whatever shows it is not redrawn. */
export function useKeptWhileEqual<Value>(value: Value): Value {
  const [kept, setKept] = useState(value);
  const next = replaceEqualDeep(kept, value);
  if (next !== kept) setKept(next);
  return next;
}
