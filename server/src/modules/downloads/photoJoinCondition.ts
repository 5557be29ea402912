import { and, eq } from 'drizzle-orm';
import { inspections, photos } from '../../database/schema/inspections';

export const photoJoinCondition = and(
  eq(photos.inspectionId, inspections.id),
  eq(photos.companyId, inspections.companyId),
);
