export * from './correct-payment';
export * from './entry';
export * from './handovers';
export * from './item-entries';
export * from './refunds';
export * from './sum';
