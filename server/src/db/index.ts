export * from './database';
export * from './disk';
export * from './engine';
export * from './installation';
export * from './match-key-rows';
export * from './read-rows';
export * from './rows';
export type * from './tables';
export * from './transactions';
