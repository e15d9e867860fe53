export * from './book';
export * from './handovers';
export * from './lists';
export * from './pages';
export * from './totals';
