import { strFromU8 } from 'fflate';
import * as z from 'zod';
import type { Request } from './http';

/** A workbook is a zip file. A carrier's page, which also comes with status 200, is not. */
export const workbookSchema = z
  .instanceof(Uint8Array)
  .refine((bytes) => strFromU8(bytes.subarray(0, 2)) === 'PK');

/** Asks for bytes, and still reads the JSON of a refusal. */
export const WORKBOOK_REQUEST: Request = {
  responseType: 'arraybuffer',
  transformResponse(data: ArrayBuffer, headers): unknown {
    const bytes = new Uint8Array(data);
    const isJson = String(headers['content-type']).startsWith('application/json');
    return isJson ? JSON.parse(strFromU8(bytes)) : bytes;
  },
};
