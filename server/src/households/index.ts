export * from './in-period';
export * from './load';
export * from './save';
