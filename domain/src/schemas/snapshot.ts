import * as z from 'zod';
import { columnarTableSchema } from './columnarTable';
import { companySchema } from './company';
import { projectSchema } from './project';
import { scaffoldSchema } from './scaffold';
import { tagSchema } from './tag';
import { userSchema } from './user';

/** Everything that the app needs offline. No field is derived from the current time. */
export const snapshotSchema = z.object({
  user: userSchema,
  company: companySchema,
  projects: z.array(projectSchema),
  /** Scaffolds in service, with their stored status. */
  scaffolds: z.array(scaffoldSchema),
  tags: z.array(tagSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const SNAPSHOT_TABLE_NAMES = ['projects', 'scaffolds', 'tags'] as const;
export type SnapshotTableName = (typeof SNAPSHOT_TABLE_NAMES)[number];

/** A row's partition is a prefix of its key, which gives 256 partitions of ids and 32 of codes. */
export const PARTITION_PREFIX_LENGTHS = { id: 2, code: 1 } as const;
export type SnapshotRowKey = keyof typeof PARTITION_PREFIX_LENGTHS;

export const snapshotQuerySchema = z.object({
  /** Requests a `SnapshotDelta`: the `checksums` of the previous one, or empty for the first. */
  checksums: z.string().optional(),
});

/**
 * The snapshot's partitions that differ from the request's `checksums`, each of them whole. Linked
 * tags are omitted, because each is the `currentTagCode` of a scaffold.
 */
export const snapshotDeltaSchema = snapshotSchema.extend({
  checksums: z.string(),
  /** The client keeps its rows in these partitions, and replaces all its other rows. */
  unchangedPartitions: z.array(z.string()),
  projects: columnarTableSchema,
  scaffolds: columnarTableSchema,
  tags: columnarTableSchema,
});
export type SnapshotDelta = z.infer<typeof snapshotDeltaSchema>;
