export { backUpBeforeUpgrade, makeDailyBackup } from './automatic';
export { backUp } from './back-up';
export { isBackup } from './checksum';
export { beginEpoch } from './epoch';
export { isOlderCopy, leaveEpoch } from './older-copy';
export { prepareRestored, readReplaced, restoreBackup, type Prepared } from './restore';
