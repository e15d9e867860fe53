import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { Sheet } from 'read-excel-file/node';

/** Enough for about 150,000 rows of a register. */
const READER_MEMORY_MB = 512;

const READER = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.library)(workerData.file).then((sheets) => parentPort.postMessage(sheets));`;

/**
 * The library unpacks a whole sheet into memory. In a thread of its own that memory has a limit, and
 * is given back before the import begins to save, which lowers the import's peak by a third.
 */
export async function readWorkbook(file: string): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/node');
  const worker = new Worker(READER, {
    eval: true,
    execArgv: [],
    workerData: { library, file },
    resourceLimits: { maxOldGenerationSizeMb: READER_MEMORY_MB },
  });
  try {
    const [sheets] = await once(worker, 'message');
    return sheets;
  } catch (cause) {
    const tooLarge = (cause as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
    const reason = tooLarge
      ? 'the workbook is too large to read. Save it as "CSV UTF-8", or split it'
      : 'it is not a whole workbook. Save it again as XLSX, with no password';
    throw new Error(reason, { cause });
  } finally {
    await worker.terminate();
  }
}
