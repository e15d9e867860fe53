import { setImmediate } from 'node:timers/promises';

let line: Promise<void> = Promise.resolve();

/**
 * Lets one caller go on in each turn of the event loop. SQLite answers without a pause, so requests
 * that arrive together would otherwise all be handled before any reply left or any other was heard.
 */
export function takeTurn(): Promise<void> {
  return (line = line.then(() => setImmediate()));
}
