import { replaceById, type Household } from '@cbhi/domain';
import { createStore, type StoreApi } from 'zustand';
import { correctionDraftName, isCorrectionDraft } from '@/forms/draftNames';
import {
  correctionDraft,
  isBlankDraft,
  membersOf,
  newDraft,
  photosOf,
  type Draft,
} from '@/forms/enrollmentDraft';
import { enrollHousehold, type EnrollmentInput } from '@/services/capture/enrollHousehold';
import { loadDraft, loadDrafts } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { readLastVillage } from '@/services/queries/proposals';
import { viewEntry, type EntryView } from '@/services/queries/queue';
import { openDraftStore, removePhotoFiles, type DraftStore } from './draftStore';

export interface OpenedDraft {
  store: DraftStore<Draft>;
  /** The household, once the enrollment is committed. */
  saved: StoreApi<Household | null>;
  corrected: EntryView['entry'] | undefined;
  /** The queued enrollment as a draft, when a correction starts from it and is not resumed. */
  uncorrected?: Draft;
  submit: (input: EnrollmentInput) => Promise<void>;
}

async function open(
  device: Device,
  name: string,
  initial: Draft,
  corrected?: EntryView['entry'],
): Promise<OpenedDraft> {
  const savedPhotos = initial.corrects?.photoUris ?? [];
  const store = await openDraftStore(device, name, initial, {
    isBlank: isBlankDraft,
    membersOf,
    withMember: ({ head, dependents }, member) =>
      member.id === head.id ? { head: member } : { dependents: replaceById(dependents, member) },
    savedPhotos,
  });
  const saved = createStore<Household | null>(() => null);

  async function submit(input: EnrollmentInput): Promise<void> {
    const { draft, finish } = store.getState();
    const options = { draft: name, corrects: corrected?.id };
    saved.setState(await finish(() => enrollHousehold(device, input, options)), true);
    await removePhotoFiles(device, savedPhotos, photosOf(draft));
  }
  return { store, saved, corrected, submit };
}

/** Resumes the draft of this name, or starts it. Null when there is no kebele to start it in. */
export async function openEnrollment(
  device: Device,
  name: string,
  kebeleId: string | undefined,
): Promise<OpenedDraft | null> {
  const stored = await loadDraft<Draft>(device, name);
  if (stored) return open(device, name, stored);
  if (!kebeleId) return null;
  const village = await readLastVillage(device, kebeleId);
  return open(device, name, newDraft(kebeleId, device.newId, village));
}

/** Null when there is nothing left to correct. */
export async function openCorrection(device: Device, itemId: string): Promise<OpenedDraft | null> {
  const view = await viewEntry(device, itemId);
  if (!view?.canCorrect || view.action.kind !== 'enroll') return null;
  // Found by what it corrects, since the one that release 1.0 stored has no id in its name.
  const stored = (await loadDrafts(device)).find(
    ({ name, value }) => isCorrectionDraft(name) && (value as Draft).corrects?.itemId === itemId,
  );
  if (stored) return open(device, stored.name, stored.value as Draft, view.entry);
  const uncorrected = correctionDraft(view.action, view.photos, view.entry.day);
  return {
    ...(await open(device, correctionDraftName(itemId), uncorrected, view.entry)),
    uncorrected,
  };
}
