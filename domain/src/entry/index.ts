export * from './amounts';
export * from './birth-year';
export * from './disability';
export * from './family-ages';
export * from './name-proposals';
export * from './receipt-order';
