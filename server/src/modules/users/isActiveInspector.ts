import { sql } from 'drizzle-orm';

/** A row of `project_inspectors` counts only while its user meets this condition. */
export const isActiveInspector = sql`(users.active and users.role = 'inspector')`;
