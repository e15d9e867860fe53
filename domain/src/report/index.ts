export * from './figures';
export * from './months';
export * from './sheet';
export * from './tally';
