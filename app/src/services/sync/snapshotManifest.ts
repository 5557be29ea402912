import {
  companySchema,
  projectSchema,
  scaffoldSchema,
  tagSchema,
  userSchema,
} from '@putlog/domain';
import * as z from 'zod';
import { chunkSchema } from './snapshotChunks';
import { getCacheKey } from './storageKeys';
import { defineRecordFormat } from './storedRecord';
import type { UserStorage } from './UserStorage';

/** Rows from one API response. They override the snapshot until a later request replaces it. */
const snapshotChangeSchema = z.object({
  id: z.string(),
  user: userSchema.optional(),
  company: companySchema.optional(),
  project: projectSchema.optional(),
  scaffold: scaffoldSchema.optional(),
  tags: z.array(tagSchema).optional(),
});
export type SnapshotChange = z.infer<typeof snapshotChangeSchema>;

/** One record names the chunks and holds the changes, so that one write replaces both. */
const manifestSchema = z.object({
  base: z
    .object({
      checksums: z.string().default(''),
      syncedAt: z.number(),
      user: userSchema,
      company: companySchema,
      chunks: z.array(chunkSchema),
    })
    .nullable(),
  changes: z.array(snapshotChangeSchema),
});
type Manifest = z.infer<typeof manifestSchema>;

/** The version also covers the rows in the chunks. */
const manifestFormat = defineRecordFormat(1, manifestSchema);

export async function readManifest({ store, userId }: UserStorage): Promise<Manifest> {
  const manifest = await manifestFormat.readRecord(store, getCacheKey(userId, 'manifest'));
  return manifest ?? { base: null, changes: [] };
}

export async function updateManifest(
  storage: UserStorage,
  getNextManifest: (manifest: Manifest) => Manifest,
): Promise<void> {
  const manifest = getNextManifest(await readManifest(storage));
  await manifestFormat.writeRecord(
    storage.store,
    getCacheKey(storage.userId, 'manifest'),
    manifest,
  );
}
