export * from './database';
export * from './rows';
export type * from './tables';
export * from './transactions';
