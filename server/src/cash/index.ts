export * from './book';
export * from './handovers';
export * from './lists';
export { householdNames } from './names';
export * from './pages';
export * from './totals';
export * from './unaccepted';
