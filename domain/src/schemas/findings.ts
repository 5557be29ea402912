import * as z from 'zod';

export const INSPECTION_RESULTS = ['safe', 'unsafe', 'incomplete'] as const;
export type InspectionResult = (typeof INSPECTION_RESULTS)[number];
export const inspectionResultSchema = z.enum(
  INSPECTION_RESULTS,
  'Choose Safe, Unsafe or Incomplete',
);

const tickSchema = z.boolean().default(false);

export const checklistSchema = z.object({
  basePlates: tickSchema,
  ties: tickSchema,
  guardrails: tickSchema,
  boards: tickSchema,
  toeBoards: tickSchema,
  access: tickSchema,
});
export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistItem = keyof Checklist;

export const CHECKLIST_ITEMS = checklistSchema.keyof().options;

export function createChecklist(isTicked: boolean): Checklist {
  return checklistSchema.parse(Object.fromEntries(CHECKLIST_ITEMS.map((item) => [item, isTicked])));
}
