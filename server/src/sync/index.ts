export { verifyCashCursor } from './cash-cursor';
export { sentAs } from './copies';
export * from './downloads';
export { readIncoming } from './incoming';
export * from './last-sync';
export * from './receive-batch';
export * from './receive-items';
export * from './receive-photo';
export { resultsForRelease1 } from './release-1';
