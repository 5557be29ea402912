import {
  formatTagCode,
  type HistoryEntry,
  preventLineBreaks,
  RETIREMENT_REASON_LABELS,
  STATUS_LABELS,
} from '@putlog/domain';
import { formatTickedCount } from '../../components/inspection/checklistText';
import { STATUS_APPEARANCE } from '../../components/status/statusAppearance';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../theme/colors';

interface EntryDescription {
  title: string;
  details: (string | null)[];
  /** Each starts a line with a tag code, so that the code does not wrap at its hyphen. */
  tagLines?: string[];
  icon: IconName;
  tone: Tone;
}

export function describeHistoryEntry(entry: HistoryEntry): EntryDescription {
  switch (entry.type) {
    case 'inspection':
      return {
        ...STATUS_APPEARANCE[entry.result],
        title: `Inspected: ${STATUS_LABELS[entry.result]}`,
        details: [
          entry.inspectorName,
          preventLineBreaks(`${formatTickedCount(entry.checklist)} checks`),
        ],
      };
    case 'expired':
      return {
        ...STATUS_APPEARANCE.expired,
        title: STATUS_LABELS.expired,
        details: ['Inspection was due'],
      };
    case 'dismantled':
      return {
        ...STATUS_APPEARANCE.dismantled,
        title: 'Marked dismantled',
        details: [entry.actorName],
        tagLines: entry.tagCode ? [`${formatTagCode(entry.tagCode)} returned to spares`] : [],
      };
    case 'created':
      return {
        icon: entry.tagCode ? 'pricetag' : 'add',
        tone: 'primary',
        title: entry.tagCode ? 'Scaffold added and tag linked' : 'Scaffold added',
        details: [entry.actorName],
        tagLines: entry.tagCode ? [formatTagCode(entry.tagCode)] : [],
      };
    case 'tag_linked':
      return {
        icon: 'pricetag',
        tone: 'primary',
        title: 'Tag linked',
        details: [entry.actorName],
        tagLines: [formatTagCode(entry.tagCode)],
      };
    case 'tag_replaced':
      return {
        icon: 'swap-horizontal',
        tone: 'primary',
        title: `Tag replaced: ${RETIREMENT_REASON_LABELS[entry.reason].toLowerCase()}`,
        details: [entry.actorName],
        tagLines: [
          `${formatTagCode(entry.previousTagCode)} retired`,
          `${formatTagCode(entry.tagCode)} linked`,
        ],
      };
  }
}
