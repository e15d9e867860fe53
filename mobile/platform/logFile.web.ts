import type { LogFile } from './log';

const KEY = 'cbhi.log';

export const logFile: LogFile = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (text) => localStorage.setItem(KEY, text),
};
