import {
  type HistoryEntry,
  type HistoryPage,
  type HistoryQuery,
  toTimestamp,
} from '@putlog/domain';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { requireFound } from '../../http/requireFound';
import { getInspections } from '../inspections/getInspections';
import { getTimelineQuery, type TimelineEntry } from './timelineQuery';

const CURSOR_PATTERN = /^(-?\d{1,13})_([\da-f-]+)$/;

function formatCursor({ occurredAt, sortKey }: TimelineEntry): string {
  return `${Date.parse(occurredAt)}_${sortKey}`;
}

function parseCursor(cursor: string | undefined): { beforeTime: string; beforeSortKey: string } {
  if (cursor === undefined) return { beforeTime: 'infinity', beforeSortKey: '' };
  const [, epochMs, sortKey] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!epochMs || !sortKey) {
    throw new ApiError('VALIDATION_FAILED', 'cursor must be the nextCursor of a history page');
  }
  return { beforeTime: toTimestamp(Number(epochMs)), beforeSortKey: sortKey };
}

/** Returns inspections, expiries and tag and lifecycle events, newest first. */
export async function getHistoryPage(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
  actor: Actor,
  scaffoldId: string,
  { cursor, limit, filter }: HistoryQuery,
): Promise<HistoryPage> {
  const [timeline] = await getTimelineQuery(dependencies.database).execute({
    companyId: actor.companyId,
    scaffoldId,
    now: dependencies.clock.now().toISOString(),
    filter,
    limit: limit + 1,
    ...parseCursor(cursor),
  });
  const { entries, counts } = requireFound(timeline, 'scaffold', scaffoldId);
  const pageEntries = entries.slice(0, limit);
  const inspections = await getInspections(
    dependencies,
    actor,
    pageEntries.filter(({ type }) => type === 'inspection').map(({ id }) => id),
  );
  const inspectionById = new Map(inspections.map((inspection) => [inspection.id, inspection]));

  const items = pageEntries.map((entry): HistoryEntry => {
    if (entry.type !== 'inspection') return { ...entry, occurredAt: toTimestamp(entry.occurredAt) };
    const inspection = requireFound(inspectionById.get(entry.id), 'inspection', entry.id);
    return Object.assign(inspection, { type: entry.type, occurredAt: inspection.inspectedAt });
  });
  const lastEntry = pageEntries.at(-1);
  return {
    items,
    counts,
    nextCursor: lastEntry && entries.length > limit ? formatCursor(lastEntry) : null,
  };
}
