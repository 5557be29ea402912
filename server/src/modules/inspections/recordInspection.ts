import {
  getNextDueAt,
  type InspectionAcknowledgement,
  type InspectionRequest,
  resolveInspectionTime,
  type Scaffold,
  toTimestamp,
} from '@putlog/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { type Actor, assertWriteAccess } from '../../http/access';
import { sendImmediateAlert } from '../notifications/sendImmediateAlert';
import { applyEffectiveStatus } from '../scaffolds/scaffoldQueries';
import { applyInspectionToScaffold } from './applyInspectionToScaffold';
import { hashInspectionRequest, insertInspection, type InspectionRow } from './insertInspection';
import {
  getIntervalDaysAt,
  type InspectionContext,
  lockInspectionContext,
} from './lockInspectionContext';

function createInspectionRow(
  actor: Actor,
  request: InspectionRequest,
  context: InspectionContext,
  receivedAt: Date,
): InspectionRow {
  const { scaffold, reportFacts } = context;
  const { inspectedAt, isTimeAdjusted } = resolveInspectionTime(
    request,
    receivedAt.getTime(),
    Date.parse(scaffold.createdAt),
  );
  const intervalDays = getIntervalDaysAt(context, inspectedAt);
  return {
    id: request.id,
    companyId: actor.companyId,
    projectId: scaffold.projectId,
    scaffoldId: scaffold.id,
    inspectorId: actor.userId,
    inspectedAt,
    isTimeAdjusted,
    reportedInspectedAt: toTimestamp(request.inspectedAt),
    receivedAt: receivedAt.toISOString(),
    intervalDays,
    nextDueAt: getNextDueAt(inspectedAt, intervalDays),
    result: request.result,
    checklist: request.checklist,
    comments: request.comments,
    actionTaken: request.actionTaken ?? null,
    furtherAction: request.furtherAction ?? null,
    lat: request.lat ?? null,
    lng: request.lng ?? null,
    photoIds: request.photoIds,
    requestHash: hashInspectionRequest(request),
    ...reportFacts,
    inspectorJobTitle: reportFacts.inspectorJobTitle ?? request.inspectorJobTitle ?? null,
  };
}

/** `scaffold` is the state after `inspection`. */
function getAlertKind(scaffold: Scaffold, inspection: InspectionRow): 'unsafe' | 'conflict' | null {
  if (scaffold.dismantledAt !== null) {
    // An adjusted time is only a bound: the true time may follow the dismantling.
    const isAfterDismantling =
      inspection.isTimeAdjusted || inspection.inspectedAt >= scaffold.dismantledAt;
    return isAfterDismantling ? 'conflict' : null;
  }
  return inspection.result === 'unsafe' && scaffold.lastInspection?.id === inspection.id
    ? 'unsafe'
    : null;
}

/** Idempotent. A repeat changes nothing, so it succeeds while the company is read-only too. */
export async function recordInspection(
  { database, clock, settings }: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
  actor: Actor,
  request: InspectionRequest,
): Promise<InspectionAcknowledgement & { isCreated: boolean }> {
  const receivedAt = clock.now();
  const { scaffold, isCreated } = await runInTransaction(database, async (transaction) => {
    const context = await lockInspectionContext(transaction, actor, request.scaffoldId);
    const inspection = createInspectionRow(actor, request, context, receivedAt);
    if (!(await insertInspection(transaction, inspection))) {
      return { scaffold: context.scaffold, isCreated: false };
    }
    assertWriteAccess(actor);

    if (inspection.inspectorJobTitle !== context.reportFacts.inspectorJobTitle) {
      await transaction
        .update(users)
        .set({ jobTitle: inspection.inspectorJobTitle })
        .where(and(eq(users.id, actor.userId), isNull(users.jobTitle)));
    }
    const updatedScaffold = await applyInspectionToScaffold(
      transaction,
      context.scaffold,
      inspection,
    );
    const kind = getAlertKind(updatedScaffold, inspection);
    if (kind) {
      await sendImmediateAlert(transaction, {
        kind,
        scaffoldId: inspection.scaffoldId,
        inspectorId: actor.userId,
        dueAt: new Date(inspection.nextDueAt),
        sentAt: receivedAt,
        publicUrl: settings.publicUrl,
      });
    }
    return { scaffold: updatedScaffold, isCreated: true };
  });
  return { id: request.id, scaffold: applyEffectiveStatus(scaffold, clock), isCreated };
}
