import {
  CHECKLIST_ITEMS,
  type Checklist,
  type ChecklistItem,
  type InspectionResult,
} from '../schemas/findings';
import type { InspectionSummary, Scaffold } from '../schemas/scaffold';
import { getNextDueAt } from './inspectionTime';
import { compareCodeUnits, truncateText } from './text';

const MAX_SUMMARY_COMMENTS_LENGTH = 160;
const RESULT_SEVERITY: Record<InspectionResult, number> = { safe: 0, incomplete: 1, unsafe: 2 };

type InspectionOrderKey = Pick<InspectionSummary, 'id' | 'result' | 'inspectedAt'>;

/** A total order in which the greatest inspection sets the status: time, severity, then id. */
export function compareInspections(left: InspectionOrderKey, right: InspectionOrderKey): number {
  return (
    Date.parse(left.inspectedAt) - Date.parse(right.inspectedAt) ||
    RESULT_SEVERITY[left.result] - RESULT_SEVERITY[right.result] ||
    compareCodeUnits(left.id, right.id)
  );
}

export function getUntickedItems(checklist: Checklist): ChecklistItem[] {
  return CHECKLIST_ITEMS.filter((item) => !checklist[item]);
}

export function summarizeInspection(
  inspection: Omit<InspectionSummary, 'untickedItems'> & { checklist: Checklist },
): InspectionSummary {
  return {
    id: inspection.id,
    result: inspection.result,
    inspectedAt: inspection.inspectedAt,
    inspectorName: inspection.inspectorName,
    untickedItems: getUntickedItems(inspection.checklist),
    comments: truncateText(inspection.comments, MAX_SUMMARY_COMMENTS_LENGTH),
  };
}

/**
 * Returns `scaffold` with `inspection` applied, or the same object when the inspection
 * changes nothing. The result is independent of the order of application.
 */
export function applyInspection<
  State extends Pick<Scaffold, 'status' | 'nextDueAt' | 'lastInspection'>,
>(scaffold: State, inspection: InspectionSummary, intervalDays: number): State {
  const isSuperseded =
    scaffold.lastInspection !== null &&
    compareInspections(inspection, scaffold.lastInspection) <= 0;
  if (scaffold.status === 'dismantled' || isSuperseded) return scaffold;
  return {
    ...scaffold,
    status: inspection.result,
    nextDueAt: getNextDueAt(inspection.inspectedAt, intervalDays),
    lastInspection: inspection,
  };
}
