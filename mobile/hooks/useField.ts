import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

export type Field = RefObject<View | null>;

/** What a scrolling page does for its fields. */
export interface Fields {
  reveal: (field: Field) => void;
  /** Returns the way to take the mark off. */
  markFaulty: (field: Field) => () => void;
  revealProblem: () => void;
}

/** Null in a sheet or beside a list, where the few fields are always in view. */
export const FieldsContext = createContext<Fields | null>(null);

/** A field puts the ref around its label, input and error, and calls `reveal` on focus. */
export function useField(error: string | null | undefined): { field: Field; reveal: () => void } {
  const fields = useContext(FieldsContext);
  const field = useRef<View>(null);
  useEffect(() => (error ? fields?.markFaulty(field) : undefined), [error, fields]);
  return { field, reveal: () => fields?.reveal(field) };
}

/** Scrolls to the first field that shows an error, if there is one. */
export function useRevealProblem(): () => void {
  const fields = useContext(FieldsContext);
  return () => fields?.revealProblem();
}
