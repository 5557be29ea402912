import {
  type ChecklistItem,
  DAY_MS,
  DEFAULT_TIME_ZONE,
  getLocalDate,
  getLocalDateStart,
  HOUR_MS,
  type InspectionRequest,
  MINUTE_MS,
} from '@putlog/domain';
import type { DemoProject } from './projects';

const WEEK_MS = 7 * DAY_MS;

export interface DemoInspection extends Partial<
  Pick<InspectionRequest, 'result' | 'comments' | 'actionTaken' | 'furtherAction'>
> {
  time: number;
  untickedItems?: ChecklistItem[];
  photoCount?: number;
}

interface DemoHistory {
  createdAt: number;
  /** Oldest first. */
  inspections: DemoInspection[];
  tagReplacedAt?: number;
  dismantledAt?: number;
}

const ROUTINE_COMMENTS = [
  '',
  'No defects found.',
  '',
  'Debris cleared from the top lift.',
  'Checked after high winds. All ties sound.',
];

/** Returns what has happened to the scaffold at `scaffoldIndex` of `project` before `now`. */
export function getDemoHistory(
  project: DemoProject,
  scaffoldIndex: number,
  now: number,
): DemoHistory {
  function getLocalTime(daysAgo: number, hour: number, minute = 0): number {
    const localDate = getLocalDate(now - daysAgo * DAY_MS, DEFAULT_TIME_ZONE);
    return getLocalDateStart(localDate, DEFAULT_TIME_ZONE) + hour * HOUR_MS + minute * MINUTE_MS;
  }

  /** Three Safe inspections, each shortly before the previous one expires. */
  function createWeeklyHistory(latestTime: number, photoCount: number): DemoHistory {
    const intervalMs = WEEK_MS - 25 * MINUTE_MS;
    return {
      createdAt: latestTime - 2 * intervalMs - HOUR_MS,
      inspections: [2, 1, 0].map((weeksAgo) => ({
        time: latestTime - weeksAgo * intervalMs,
        comments: ROUTINE_COMMENTS[(scaffoldIndex + weeksAgo) % ROUTINE_COMMENTS.length],
        photoCount: weeksAgo === 0 ? photoCount : 0,
      })),
    };
  }

  const createHistoryDueIn = (hourCount: number): DemoHistory =>
    createWeeklyHistory(now + hourCount * HOUR_MS - WEEK_MS, 2);
  const inspectionTime = getLocalTime(project.inspectionAgeDays, 8, scaffoldIndex * 17);
  const routineHistory = createWeeklyHistory(inspectionTime, scaffoldIndex % 4 === 0 ? 1 : 0);
  if (project.archived) return { ...routineHistory, dismantledAt: inspectionTime + 3 * DAY_MS };

  switch (project.scaffolds[scaffoldIndex]?.ref) {
    case 'S-01':
      return {
        createdAt: getLocalTime(20, 15, 10),
        tagReplacedAt: getLocalTime(3, 14, 20),
        inspections: [
          { time: getLocalTime(17, 9, 30), comments: 'Handover inspection.' },
          { time: getLocalTime(9, 10, 5), photoCount: 2 },
          {
            time: getLocalTime(3, 8, 15),
            result: 'unsafe',
            untickedItems: ['ties'],
            comments: 'Two ties loose on the third lift.',
            actionTaken: 'Ladder removed and site manager told.',
            furtherAction: 'Refix both ties and pull-test them.',
          },
          { time: getLocalTime(2, 9), comments: 'Ties refixed and tested.', photoCount: 3 },
        ],
      };
    case 'LB-02':
      routineHistory.inspections.push({
        time: now - 3 * HOUR_MS,
        result: 'unsafe',
        untickedItems: ['guardrails', 'toeBoards'],
        comments: 'Gate and guardrail bent by a telehandler. Toe board missing.',
        actionTaken: 'Bay closed and fenced off.',
        furtherAction: 'Replace the gate, the guardrail and the toe board.',
        photoCount: 3,
      });
      return routineHistory;
    case 'H-03':
      return { createdAt: now - 5 * HOUR_MS, inspections: [] };
    case 'H-04':
      return {
        createdAt: getLocalTime(2, 11),
        inspections: [
          {
            time: getLocalTime(1, 15, 40),
            result: 'incomplete',
            untickedItems: ['boards', 'toeBoards', 'access'],
            comments: 'Top lift still to be boarded.',
            photoCount: 1,
          },
        ],
      };
    case 'S-04':
      return createHistoryDueIn(-27);
    case 'G-01':
      return createHistoryDueIn(-2);
    case 'S-02':
      return createHistoryDueIn(10.5);
    case 'T-11':
      return createHistoryDueIn(21.5);
    case 'T-12':
      return createHistoryDueIn(22.5);
    case 'S-19':
      return { ...routineHistory, dismantledAt: getLocalTime(1, 16) };
    default:
      return routineHistory;
  }
}
