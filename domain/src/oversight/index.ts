export * from './check';
export * from './history';
export * from './receipt-checks';
export * from './work-checks';
