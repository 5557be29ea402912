import { type SQL, sql } from 'drizzle-orm';
import { isActiveInspector } from '../users/conditions';

/**
 * Selects `(project_id, user_id)` for each project in the subquery `projectIds`: the active
 * managers, and the project's active inspectors or, where it has none, every active inspector.
 */
export function selectProjectRecipients(projectIds: SQL): SQL {
  return sql`
    select project_id, user_id
    from (
      select projects.id as project_id, users.id as user_id, users.role,
        assignment.user_id is not null as is_assigned,
        count(assignment.user_id) over (partition by projects.id) as assignment_count
      from projects
      join users on users.company_id = projects.company_id and users.active
      left join project_inspectors as assignment
        on assignment.project_id = projects.id and assignment.user_id = users.id
          and ${isActiveInspector}
      where projects.id in (${projectIds})
    ) as member
    where role = 'manager' or is_assigned or assignment_count = 0`;
}
