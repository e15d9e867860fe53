export type { OfficerEntry } from './accepted';
export * from './book';
export * from './handovers';
export { householdNames } from './names';
export * from './pages';
export * from './totals';
export * from './unaccepted';
