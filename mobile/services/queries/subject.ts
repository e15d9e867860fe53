import type { Action, Household } from '@cbhi/domain';
import type { Photo } from '../database/photos';
import type { QueueEntry } from '../database/queue';
import type { Device } from '../device';
import { viewHousehold } from './household';
import { viewEntry } from './queue';

/** What a form works on. In a correction, the household is as it was before the corrected action. */
export interface Subject {
  household: Household;
  photos: Photo[];
  corrected?: { entry: QueueEntry; action: Action };
}

export async function readSubject(
  device: Device,
  id: string,
  corrects?: string,
): Promise<Subject | null> {
  if (!corrects) return viewHousehold(device, id);
  const view = await viewEntry(device, corrects);
  if (!view?.before) return null;
  const { before, photos, entry, action } = view;
  return { household: before, photos, corrected: { entry, action } };
}
