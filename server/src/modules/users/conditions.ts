import { sql } from 'drizzle-orm';

export const isActiveManager = sql`(users.active and users.role = 'manager')`;

/** A row of `project_inspectors` applies only while its user meets this condition. */
export const isActiveInspector = sql`(users.active and users.role = 'inspector')`;
