import {
  type Checklist,
  CHECKLIST_ITEMS,
  CHECKLIST_LABELS,
  type ChecklistItem,
} from '@putlog/domain';

export function formatChecklistItems(items: readonly ChecklistItem[]): string {
  return items.map((item) => CHECKLIST_LABELS[item]).join(', ');
}

export function formatTickedCount(checklist: Checklist): string {
  return `${CHECKLIST_ITEMS.filter((item) => checklist[item]).length} of ${CHECKLIST_ITEMS.length}`;
}
