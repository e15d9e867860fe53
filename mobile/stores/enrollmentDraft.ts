import { findById, type Household } from '@cbhi/domain';
import { createStore, type StoreApi } from 'zustand';
import type { MemberForm } from '@/forms/memberForm';
import { ENROLLMENT_DRAFT } from '@/forms/enrollmentDraft';
import { recoverPendingPhoto } from '@/platform/photos';
import { enrollHousehold, type EnrollmentInput } from '@/services/capture/enrollHousehold';
import { discardDraft, loadDraft, saveDraft } from '@/services/database/drafts';
import type { Device } from '@/services/device';
import { viewEntry, type EntryView } from '@/services/queries/queue';
import {
  correctionDraft,
  isBlankDraft,
  membersOf,
  newDraft,
  photosOf,
  type Draft,
} from '@/forms/enrollmentDraft';

// Apart from the new household's, so that a correction never overwrites a waiting family.
const CORRECTION_DRAFT = 'enrollment-correction';

export interface DraftState {
  draft: Draft;
  /** The last change did not reach the database. */
  unsaved: boolean;
  /** Set once the enrollment is committed. */
  saved: Household | null;
  /** The draft is being confirmed or discarded, or has been. */
  hasEnded: () => boolean;
  /** Resolves once the change is on disk. */
  update: (change: Partial<Draft>) => Promise<void>;
  updateMember: (id: string, change: Partial<MemberForm>) => void;
  discard: () => Promise<void>;
  submit: (input: EnrollmentInput) => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

/** One store for each visit to the wizard, so that nothing typed outlives its officer's session. */
function createDraftStore(device: Device, name: string, initial: Draft): DraftStore {
  const queuedPhotos = initial.corrects?.photoUris ?? [];
  // A late GPS fix must not write back a draft that has been confirmed or discarded.
  let ended = false;
  let onDisk = initial;
  // Each turn writes the newest draft, so that slow storage never trails fast typing by more than one write.
  let writing: Promise<unknown> = Promise.resolve();

  async function removeFiles(uris: string[], kept: string[]): Promise<void> {
    await Promise.allSettled(
      uris.filter((uri) => !kept.includes(uri)).map((uri) => device.files.remove(uri)),
    );
  }

  /** False when the database refuses. */
  async function write(draft: Draft): Promise<boolean> {
    if (draft === onDisk) return true;
    try {
      if (isBlankDraft(draft) && !draft.cameraFor) await discardDraft(device, name);
      else await saveDraft(device, name, draft);
    } catch {
      return false;
    }
    await removeFiles(photosOf(onDisk), [...photosOf(draft), ...queuedPhotos]);
    onDisk = draft;
    return true;
  }

  async function end<T>(finish: () => Promise<T>): Promise<T> {
    ended = true;
    await writing;
    return finish().catch((error: unknown) => {
      ended = false;
      throw error;
    });
  }

  return createStore<DraftState>((set, get) => ({
    draft: initial,
    unsaved: false,
    saved: null,
    hasEnded: () => ended,

    async update(change) {
      if (ended) return;
      set({ draft: { ...get().draft, ...change } });
      const written = writing.then(() => write(get().draft));
      writing = written;
      const unsaved = !(await written);
      if (unsaved !== get().unsaved) set({ unsaved });
    },

    updateMember(id, change) {
      const { draft, update } = get();
      const dependents = draft.dependents.map((member) =>
        member.id === id ? { ...member, ...change } : member,
      );
      void update(id === draft.head.id ? { head: { ...draft.head, ...change } } : { dependents });
    },

    async discard() {
      await end(() => discardDraft(device, name));
      await removeFiles(photosOf(get().draft), queuedPhotos);
    },

    async submit(input) {
      const saved = await end(() =>
        enrollHousehold(device, input, { draft: name, corrects: initial.corrects?.itemId }),
      );
      set({ saved });
      await removeFiles(queuedPhotos, photosOf(get().draft));
    },
  }));
}

export interface OpenedDraft {
  store: DraftStore;
  corrected: EntryView['entry'] | undefined;
}

/** Resumes the saved draft or starts one. Null when there is no kebele, or nothing left to correct. */
export async function openDraft(
  device: Device,
  kebeleId: string | undefined,
  corrects?: string,
): Promise<OpenedDraft | null> {
  const name = corrects ? CORRECTION_DRAFT : ENROLLMENT_DRAFT;
  const saved = await loadDraft<Draft>(device, name);
  let draft = saved?.corrects?.itemId === corrects ? saved : null;
  const view = corrects ? await viewEntry(device, corrects) : null;
  if (corrects) {
    if (!view?.canCorrect || view.action.kind !== 'enroll') return null;
    draft ??= correctionDraft(view.action, view.photos, view.entry.day);
  } else if (kebeleId) draft ??= newDraft(kebeleId, device.newId);
  if (!draft) return null;

  const store = createDraftStore(device, name, draft);
  const photographed = findById(membersOf(draft), draft.cameraFor);
  if (photographed) {
    // An unreadable photo can be taken again; it must not keep the draft from opening.
    const photo = await recoverPendingPhoto(photographed.id).catch(() => null);
    if (photo) store.getState().updateMember(photographed.id, { photoUri: photo.uri });
  }
  return { store, corrected: view?.entry };
}
