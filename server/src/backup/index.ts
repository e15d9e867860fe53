export { backUpBeforeUpgrade, makeDailyBackup } from './automatic';
export { backUp } from './back-up';
export { isBackup } from './checksum';
export { beginEpoch } from './epoch';
export { prepareRestored, readReplaced, restoreBackup, type Prepared } from './restore';
