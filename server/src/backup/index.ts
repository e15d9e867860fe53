export { backUp } from './back-up';
export { beginEpoch } from './epoch';
export { restoreBackup } from './restore';
