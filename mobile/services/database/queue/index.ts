// The only code that touches the `queue` table. docs/architecture.md draws the statuses.
export * from './cash';
export { actionOf, type NewEntry, type QueueEntry } from './entry';
export * from './reads';
export * from './status';
export * from './transitions';
