import {
  CHECKLIST_ITEMS,
  CHECKLIST_LABELS,
  DO_NOT_USE_LABEL,
  getUntickedItems,
  isUseProhibited,
  STATUS_LABELS,
} from '@putlog/domain';
import type { Cell } from '../../pdf/table';
import { createFieldText, createSecondaryText, getResultColors } from './documentParts';
import type { InspectionRecord } from './inspectionRecords';
import { formatDocumentTime, TIME_ADJUSTED_LABEL } from './wording';

interface Column {
  heading: string;
  /** In points. The widths add up to the content width of landscape A4. */
  width: number;
  createCell: (record: InspectionRecord, timeZone: string) => Cell;
}

function createCaption(text: string | null): Cell {
  return text ? [createSecondaryText(text)] : [];
}

function formatStackedTime(instant: string, timeZone: string): string {
  return formatDocumentTime(instant, timeZone).replace(', ', '\n');
}

export const REGISTER_PDF_COLUMNS: Column[] = [
  {
    heading: 'Inspected',
    width: 84,
    createCell: ({ inspectedAt, isTimeAdjusted }, timeZone) => [
      { text: formatStackedTime(inspectedAt, timeZone) },
      ...createCaption(isTimeAdjusted ? TIME_ADJUSTED_LABEL : null),
    ],
  },
  {
    heading: 'Scaffold',
    width: 102,
    createCell: ({ scaffoldRef, scaffoldLocation }) => [
      { text: scaffoldRef, isBold: true },
      ...createCaption(scaffoldLocation),
    ],
  },
  {
    heading: 'Result',
    width: 62,
    createCell: ({ result }) => {
      const { color } = getResultColors(result);
      const label = { text: STATUS_LABELS[result], isBold: true, color };
      return isUseProhibited(result) ? [label, { text: DO_NOT_USE_LABEL, color }] : [label];
    },
  },
  {
    heading: 'Checklist',
    width: 72,
    createCell: ({ checklist }) => {
      const labels = getUntickedItems(checklist).map((item) => CHECKLIST_LABELS[item]);
      if (labels.length === 0) return [{ text: 'All ticked' }];
      if (labels.length === CHECKLIST_ITEMS.length) return [{ text: 'None ticked', isBold: true }];
      return [{ text: 'Not ticked:', isBold: true }, { text: labels.join('\n') }];
    },
  },
  {
    heading: 'Defects, comments and action',
    width: 222,
    createCell: ({ comments, actionTaken, furtherAction }) => {
      const findings = [
        comments,
        actionTaken && `Action taken: ${actionTaken}`,
        furtherAction && `Further action: ${furtherAction}`,
      ];
      return [createFieldText(findings.filter(Boolean).join('\n'))];
    },
  },
  {
    heading: 'Inspector',
    width: 96,
    createCell: ({ inspectorName, inspectorJobTitle }) => [
      { text: inspectorName },
      ...createCaption(inspectorJobTitle),
    ],
  },
  {
    heading: 'Photos',
    width: 48,
    createCell: ({ receivedPhotoCount: count, photoIds }) => [
      { text: count === photoIds.length ? `${count}` : `${count} of ${photoIds.length}` },
    ],
  },
  {
    heading: 'Next due',
    width: 84,
    createCell: ({ nextDueAt }, timeZone) => [{ text: formatStackedTime(nextDueAt, timeZone) }],
  },
];
