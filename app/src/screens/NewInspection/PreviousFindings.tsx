import {
  formatRelativeDateTime,
  type InspectionSummary,
  joinPhrases,
  STATUS_LABELS,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatChecklistItems } from '../../components/inspection/checklistText';
import { Banner } from '../../components/ui/Banner';
import { selectTimeContext, useAppSelector } from '../../store';

export function PreviousFindings({ inspection }: { inspection: InspectionSummary }): ReactNode {
  const { result, inspectedAt, untickedItems, comments } = inspection;
  const time = useAppSelector((state) =>
    formatRelativeDateTime(inspectedAt, selectTimeContext(state)),
  );
  const findings = joinPhrases([
    comments,
    untickedItems.length > 0 && `Not ticked: ${formatChecklistItems(untickedItems)}`,
  ]);
  return (
    <Banner
      icon="time-outline"
      tone={result === 'safe' ? 'primary' : 'danger'}
      title={`Last time: ${STATUS_LABELS[result]}, ${time}`}
      message={findings || undefined}
    />
  );
}
