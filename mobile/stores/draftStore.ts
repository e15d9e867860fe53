import { findById } from '@cbhi/domain';
import { createStore, type StoreApi } from 'zustand';
import type { DraftMember, MemberForm } from '@/forms/memberForm';
import { logError } from '@/platform/log';
import { recoverPendingPhoto } from '@/platform/photos';
import { abandonDraft } from '@/services/capture/spentReceipts';
import { discardDraft, saveDraft } from '@/services/database/drafts';
import type { Device } from '@/services/device';

interface WithCamera {
  /** The member for whom the camera is open. */
  cameraFor: string | null;
}

/** What the store must know of one kind of form. */
export interface DraftRules<Draft> {
  /** There is nothing to lose, so nothing is kept. */
  isBlank: (draft: Draft) => boolean;
  membersOf: (draft: Draft) => DraftMember[];
  withMember: (draft: Draft, member: DraftMember) => Partial<Draft>;
  /** Photos of saved records, whose files stay whatever becomes of the draft. */
  savedPhotos: string[];
}

export interface DraftState<Draft> {
  name: string;
  draft: Draft;
  blank: boolean;
  /** The last change did not reach the database. */
  unsaved: boolean;
  /** The draft is being saved as a record or discarded, or has been. */
  hasEnded: () => boolean;
  /** Resolves once the change is on disk, or with false when it cannot be written. */
  update: (change: Partial<Draft>) => Promise<boolean>;
  updateMember: (id: string, change: Partial<MemberForm>) => void;
  noteCamera: (memberId: string | null) => Promise<unknown>;
  discard: () => Promise<void>;
  /** Runs the save, which must delete the draft in its own transaction. If it fails, the draft goes on. */
  finish: <Result>(save: () => Promise<Result>) => Promise<Result>;
}

export type DraftStore<Draft> = StoreApi<DraftState<Draft>>;

export async function removePhotoFiles(
  device: Device,
  uris: string[],
  kept: string[],
): Promise<void> {
  await Promise.allSettled(
    uris.filter((uri) => !kept.includes(uri)).map((uri) => device.files.remove(uri)),
  );
}

/** The latest visit to each draft. A GPS fix can arrive minutes late, and must not undo a later visit's work. */
const latestVisits = new Map<string, symbol>();

export function createDraftStore<Draft extends WithCamera>(
  device: Device,
  name: string,
  initial: Draft,
  rules: DraftRules<Draft>,
): DraftStore<Draft> {
  const visit = Symbol(name);
  latestVisits.set(name, visit);
  let ended = false;
  let onDisk = initial;
  // Each turn writes the newest draft, so that slow storage never trails fast typing by more than one write.
  let writing: Promise<unknown> = Promise.resolve();

  const photosOf = (draft: Draft): string[] =>
    rules.membersOf(draft).flatMap((member) => member.photoUri ?? []);

  /** False when the database refuses. */
  async function write(draft: Draft): Promise<boolean> {
    if (draft === onDisk) return true;
    try {
      const empty = rules.isBlank(draft) && !draft.cameraFor;
      await (empty ? discardDraft(device, name) : saveDraft(device, name, draft));
    } catch (error) {
      logError('draft.write', error);
      return false;
    }
    await removePhotoFiles(device, photosOf(onDisk), [...photosOf(draft), ...rules.savedPhotos]);
    onDisk = draft;
    return true;
  }

  return createStore<DraftState<Draft>>((set, get) => ({
    name,
    draft: initial,
    blank: rules.isBlank(initial),
    unsaved: false,
    hasEnded: () => ended,

    async update(change) {
      if (ended || latestVisits.get(name) !== visit) return false;
      const draft = { ...get().draft, ...change };
      set({ draft, blank: rules.isBlank(draft) });
      const written = writing.then(() => write(get().draft));
      writing = written;
      const unsaved = !(await written);
      if (unsaved !== get().unsaved) set({ unsaved });
      return !unsaved;
    },

    updateMember(id, change) {
      const { draft, update } = get();
      const member = findById(rules.membersOf(draft), id);
      if (member) void update(rules.withMember(draft, { ...member, ...change }));
    },

    noteCamera: (cameraFor) => get().update({ cameraFor } as Partial<Draft>),

    async discard() {
      await get().finish(() => abandonDraft(device, name));
      await removePhotoFiles(device, photosOf(get().draft), rules.savedPhotos);
    },

    async finish(save) {
      ended = true;
      await writing;
      return save().catch((error: unknown) => {
        ended = false;
        throw error;
      });
    },
  }));
}

/**
 * Keeps a form on disk as it is typed, and takes up a photo that was being shot when the app was ended.
 * Each visit to a form has its own store, so that nothing typed outlives its officer's session.
 */
export async function openDraftStore<Draft extends WithCamera>(
  device: Device,
  name: string,
  draft: Draft,
  rules: DraftRules<Draft>,
): Promise<DraftStore<Draft>> {
  const store = createDraftStore(device, name, draft, rules);
  if (draft.cameraFor) {
    // An unreadable photo can be taken again; it must not keep the draft from opening.
    const photo = await recoverPendingPhoto(draft.cameraFor).catch(() => null);
    if (photo) store.getState().updateMember(draft.cameraFor, { photoUri: photo.uri });
    await store.getState().noteCamera(null);
  }
  return store;
}
