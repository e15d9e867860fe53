import type { Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import type { Device } from '../device';

const MOST_KEPT = 20;

/** A receipt whose cash was given back is on no record, but its page of the receipt book is used. */
export async function keepSpentReceipt(sql: Sql, receiptNumber: string | undefined): Promise<void> {
  const receipt = receiptNumber?.trim();
  if (!receipt) return;
  const { spentReceipts } = await readDeviceState(sql);
  await updateDeviceState(sql, { spentReceipts: [receipt, ...spentReceipts].slice(0, MOST_KEPT) });
}

export function noteSpentReceipt(device: Device, receiptNumber: string): Promise<void> {
  return device.db.write((sql) => keepSpentReceipt(sql, receiptNumber));
}
