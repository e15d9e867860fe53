import type { Sql } from '../database/connection';
import { readDeviceState, updateDeviceState } from '../database/deviceState';
import { deleteDraft, loadDraft } from '../database/drafts';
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

/** Discards a form that the officer gives up, having been told to give back any cash on it. */
export async function abandonDraft(device: Device, name: string): Promise<void> {
  const draft = await loadDraft<{ cash?: { receiptNumber: string } }>(device, name);
  await device.db.write(async (sql) => {
    await keepSpentReceipt(sql, draft?.cash?.receiptNumber);
    await deleteDraft(sql, name);
  });
}
