import type { DisplayStatus } from '../rules/scaffoldStatus';
import type { ChecklistItem } from '../schemas/findings';
import type { TagRetirementReason } from '../schemas/tag';
import type { Role } from '../schemas/user';

export const DO_NOT_USE_LABEL = 'Do not use';

/** Also labels inspection results, which are a subset of the statuses. */
export const STATUS_LABELS: Record<DisplayStatus, string> = {
  safe: 'Safe',
  unsafe: 'Unsafe',
  incomplete: 'Incomplete',
  expired: 'Expired',
  dismantled: 'Dismantled',
  unconfirmed: 'Connect to confirm',
};

export const CHECKLIST_LABELS: Record<ChecklistItem, string> = {
  basePlates: 'Base plates',
  ties: 'Ties',
  guardrails: 'Guardrails',
  boards: 'Boards',
  toeBoards: 'Toe boards',
  access: 'Access',
};

export const RETIREMENT_REASON_LABELS: Record<TagRetirementReason, string> = {
  lost: 'Lost',
  damaged: 'Damaged',
  replaced: 'Replaced',
};

export const ROLE_LABELS: Record<Role, string> = { manager: 'Manager', inspector: 'Inspector' };
