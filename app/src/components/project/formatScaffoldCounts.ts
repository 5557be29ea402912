import { formatCount, formatNumber, joinPhrases } from '@putlog/domain';
import type { ScaffoldCounts } from '../../store';

const ATTENTION_FILTERS = ['unsafe', 'overdue', 'incomplete', 'expiring'] as const;

/** Returns, for example, "18 scaffolds · 1 overdue · 1 expiring". */
export function formatScaffoldCounts({ total, byFilter }: ScaffoldCounts): string {
  return joinPhrases([
    total === 0 ? 'No scaffolds in service' : formatCount(total, 'scaffold'),
    ...ATTENTION_FILTERS.map(
      (filter) => byFilter[filter] > 0 && `${formatNumber(byFilter[filter])} ${filter}`,
    ),
  ]);
}
