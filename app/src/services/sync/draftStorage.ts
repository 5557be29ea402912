import {
  checklistSchema,
  createChecklist,
  type InspectionRequest,
  inspectionResultSchema,
} from '@putlog/domain';
import * as z from 'zod';
import { getDraftKey, getQueueKey } from './storageKeys';
import { defineRecordFormat, listKeys } from './storedRecord';
import type { UserStorage } from './UserStorage';

const storedDraftSchema = z.object({
  inspectionId: z.string(),
  scaffoldId: z.string(),
  values: z.object({
    result: inspectionResultSchema.nullable(),
    /** When `result` was chosen, and the scaffold's last inspection that was known then. */
    resultContext: z
      .object({ chosenAt: z.number(), lastInspectionId: z.string().nullable() })
      .optional(),
    checklist: checklistSchema,
    comments: z.string(),
    actionTaken: z.string(),
    furtherAction: z.string(),
    inspectorJobTitle: z.string(),
  }),
  photos: z.array(z.object({ id: z.string(), takenAt: z.string() })),
  /** Null until the draft is first stored. */
  updatedAt: z.number().nullable(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;
export type Draft = Omit<StoredDraft, 'inspectionId'>;
export type DraftValues = Draft['values'];

const draftFormat = defineRecordFormat(1, storedDraftSchema);

const EMPTY_VALUES: DraftValues = {
  result: null,
  checklist: createChecklist(false),
  comments: '',
  actionTaken: '',
  furtherAction: '',
  inspectorJobTitle: '',
};

export function createEmptyDraft(scaffoldId: string): Draft {
  return { scaffoldId, values: EMPTY_VALUES, photos: [], updatedAt: null };
}

/** Ignores a draft that has been saved. It is deleted with its queue item. */
export async function readDraft(
  { store, userId }: UserStorage,
  scaffoldId: string,
): Promise<StoredDraft | null> {
  const draft = await draftFormat.readRecord(store, getDraftKey(userId, scaffoldId));
  if (!draft) return null;
  return (await store.getItem(getQueueKey(userId, draft.inspectionId))) === null ? draft : null;
}

export async function readDrafts(storage: UserStorage): Promise<StoredDraft[]> {
  const prefix = getDraftKey(storage.userId);
  const keys = await listKeys(storage.store, prefix);
  const drafts = await Promise.all(keys.map((key) => readDraft(storage, key.slice(prefix.length))));
  return drafts.filter((draft) => draft !== null);
}

export function writeDraft({ store, userId }: UserStorage, draft: StoredDraft): Promise<void> {
  return draftFormat.writeRecord(store, getDraftKey(userId, draft.scaffoldId), draft);
}

export function deleteDraft({ store, userId }: UserStorage, scaffoldId: string): Promise<void> {
  return store.removeItem(getDraftKey(userId, scaffoldId));
}

/** Deletes the draft from which `request` was saved, but not a later draft of its scaffold. */
export async function deleteSavedDraft(
  storage: UserStorage,
  request: InspectionRequest,
): Promise<void> {
  const key = getDraftKey(storage.userId, request.scaffoldId);
  const draft = await draftFormat.readRecord(storage.store, key);
  if (draft?.inspectionId === request.id) await deleteDraft(storage, request.scaffoldId);
}
