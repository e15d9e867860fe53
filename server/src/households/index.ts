export * from './in-period';
export * from './load';
export * from './match-keys';
export * from './receipts';
export * from './save';
