export * from './change-log';
export * from './checks';
export * from './in-period';
export * from './load';
export * from './match-keys';
export * from './receipts';
export * from './save';
