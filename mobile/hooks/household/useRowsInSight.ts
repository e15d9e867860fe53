import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

// The least that a row takes of the window's height, and that the fields and bars around the rows take.
const ROW_HEIGHT = 105;
const HEIGHT_AROUND_ROWS = 320;
const FEWEST_ROWS = 3;

/** How many households fill Find's list. It never falls, so that a keyboard takes no rows away. */
export function useRowsInSight(): number {
  const { height } = useWindowDimensions();
  const fitting = Math.ceil((height - HEIGHT_AROUND_ROWS) / ROW_HEIGHT);
  const [most, setMost] = useState(Math.max(FEWEST_ROWS, fitting));
  if (fitting > most) setMost(fitting);
  return most;
}
