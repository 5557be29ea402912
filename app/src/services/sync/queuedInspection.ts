import {
  CLOCK_TOLERANCE_MS,
  type ClockState,
  compareCodeUnits,
  getNextDueAt,
  type HistoryEntry,
  type HistoryPage,
  resolveInspectionTime,
} from '@putlog/domain';
import { createAttemptRequest, type QueueItem } from './queueItem';

export type InspectionEntry = Extract<HistoryEntry, { type: 'inspection' }>;

const entriesByRequest = new WeakMap<QueueItem['request'], InspectionEntry>();

/**
 * Returns the inspection that the server would store if it received `item` at `now`. The result
 * keeps its identity until `now` changes its time.
 */
export function getQueuedInspection(
  item: QueueItem,
  { now, offsetMs }: ClockState,
): InspectionEntry {
  const { request } = item;
  // The upload follows the save, even when a slow response has since moved `now` back a little.
  const reportedAt = Date.parse(request.inspectedAt);
  const receivedAt = reportedAt <= now + CLOCK_TOLERANCE_MS ? Math.max(now, reportedAt) : now;
  const attemptRequest = createAttemptRequest(item, { now: receivedAt, offsetMs });
  const time = resolveInspectionTime(
    attemptRequest,
    receivedAt,
    Date.parse(item.scaffoldCreatedAt),
  );

  const cachedEntry = entriesByRequest.get(request);
  if (cachedEntry?.inspectedAt === time.inspectedAt) return cachedEntry;
  const entry: InspectionEntry = {
    ...time,
    type: 'inspection',
    occurredAt: time.inspectedAt,
    id: request.id,
    scaffoldId: request.scaffoldId,
    result: request.result,
    checklist: request.checklist,
    comments: request.comments,
    actionTaken: request.actionTaken ?? null,
    furtherAction: request.furtherAction ?? null,
    inspectorId: item.author.id,
    inspectorName: item.author.name,
    inspectorJobTitle: item.author.jobTitle ?? request.inspectorJobTitle ?? null,
    lat: request.lat ?? null,
    lng: request.lng ?? null,
    nextDueAt: getNextDueAt(time.inspectedAt, item.intervalDays),
    declaredPhotoCount: request.photoIds.length,
    photos: [],
  };
  entriesByRequest.set(request, entry);
  return entry;
}

/** Adds to `page`, and counts, those of `inspections` that it lacks. */
export function mergeInspections(page: HistoryPage, inspections: InspectionEntry[]): HistoryPage {
  const entryIds = new Set(page.items.map(({ id }) => id));
  const missingEntries = inspections.filter(({ id }) => !entryIds.has(id));
  return {
    ...page,
    items: [...missingEntries, ...page.items].sort((left, right) =>
      compareCodeUnits(right.occurredAt, left.occurredAt),
    ),
    counts: {
      ...page.counts,
      all: page.counts.all + missingEntries.length,
      inspections: page.counts.inspections + missingEntries.length,
    },
  };
}
