export * from './receive-items';
