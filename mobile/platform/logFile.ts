import { File, Paths } from 'expo-file-system';
import type { LogFile } from './log';

const file = (): File => new File(Paths.document, 'problems.log');

export const logFile: LogFile = {
  read: () => (file().exists ? file().textSync() : ''),
  write: (text) => file().write(text),
};
