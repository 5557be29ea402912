import { formatZonedTime, RETIREMENT_REASON_LABELS, type Tag } from '@putlog/domain';
import { selectScaffoldItem, selectTimeContext, useAppSelector } from '../../store';

interface TagDescription {
  scaffoldRef: string | undefined;
  projectName: string | undefined;
  /** The latest change, such as "Lost, 5 Jan 2027". */
  lastChangeText: string;
}

export function useTagDescription({ scaffoldId, retirement }: Tag): TagDescription {
  const item = useAppSelector((state) =>
    scaffoldId ? selectScaffoldItem(state, scaffoldId) : undefined,
  );
  const timeZone = useAppSelector((state) => selectTimeContext(state).timeZone);
  const changeLabel = retirement ? RETIREMENT_REASON_LABELS[retirement.reason] : 'Linked';
  const changedAt = retirement?.retiredAt ?? item?.scaffold.tagLinkedAt;
  return {
    scaffoldRef: item?.scaffold.ref,
    projectName: item?.project.name,
    lastChangeText: changedAt
      ? `${changeLabel}, ${formatZonedTime(changedAt, timeZone, 'd MMM yyyy')}`
      : 'Ready to link',
  };
}
