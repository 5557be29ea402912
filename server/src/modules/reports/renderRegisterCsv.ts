import { pipeline, type Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CHECKLIST_ITEMS, CHECKLIST_LABELS, formatZonedTime, STATUS_LABELS } from '@putlog/domain';
import { type Options, stringify } from 'csv-stringify';
import type { InspectionRecord } from './inspectionRecords';
import { formatTickState, formatTimeZone, TIME_ADJUSTED_LABEL } from './wording';

/** Spreadsheets read this pattern as a date in every locale. */
const TIME_PATTERN = 'yyyy-MM-dd HH:mm';

type ValueGetter = (record: InspectionRecord, timeZone: string) => string | number | null;

const VALUE_GETTER_BY_HEADING: Record<string, ValueGetter> = {
  Inspected: (record, timeZone) => formatZonedTime(record.inspectedAt, timeZone, TIME_PATTERN),
  Project: (record) => record.projectName,
  Scaffold: (record) => record.scaffoldRef,
  'Location on site': (record) => record.scaffoldLocation,
  Result: (record) => STATUS_LABELS[record.result],
  ...Object.fromEntries<ValueGetter>(
    CHECKLIST_ITEMS.map((item) => [
      CHECKLIST_LABELS[item],
      (record) => formatTickState(record.checklist[item]),
    ]),
  ),
  'Defects and comments': (record) => record.comments,
  'Action taken': (record) => record.actionTaken,
  'Further action': (record) => record.furtherAction,
  Inspector: (record) => record.inspectorName,
  'Job title': (record) => record.inspectorJobTitle,
  'Next due': (record, timeZone) => formatZonedTime(record.nextDueAt, timeZone, TIME_PATTERN),
  'Time zone': (record, timeZone) => formatTimeZone(record.inspectedAt, timeZone),
  [TIME_ADJUSTED_LABEL]: (record) => (record.isTimeAdjusted ? 'Yes' : 'No'),
  Client: (record) => record.client,
  'Client address': (record) => record.clientAddress,
  'Site address': (record) => record.siteAddress,
  Description: (record) => record.scaffoldDescription,
  Latitude: (record) => record.lat,
  Longitude: (record) => record.lng,
  'Photos taken': (record) => record.photoIds.length,
  'Photos received': (record) => record.receivedPhotoCount,
};

const CSV_OPTIONS: Options = {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  bom: true,
  header: true,
  columns: Object.keys(VALUE_GETTER_BY_HEADING),
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
};

export function renderRegisterCsv(
  records: AsyncIterable<InspectionRecord>,
  timeZone: string,
): Readable {
  const valueGetters = Object.values(VALUE_GETTER_BY_HEADING);
  async function* generateRows(): AsyncGenerator<unknown[]> {
    for await (const record of records) {
      yield valueGetters.map((getValue) => getValue(record, timeZone));
      await setImmediate();
    }
  }
  // A failure destroys the returned stream with its error, so the callback has nothing to do.
  return pipeline(generateRows(), stringify(CSV_OPTIONS), () => undefined);
}
