import * as z from 'zod';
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
