import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { projectInspectors } from '../../database/schema/projects';
import type { Actor } from '../../http/access';

export async function setProjectInspectors(
  transaction: Transaction,
  { companyId }: Actor,
  projectId: string,
  inspectorIds: string[],
): Promise<void> {
  await transaction.delete(projectInspectors).where(eq(projectInspectors.projectId, projectId));
  if (inspectorIds.length === 0) return;
  await transaction
    .insert(projectInspectors)
    .values([...new Set(inspectorIds)].map((userId) => ({ companyId, projectId, userId })));
}
