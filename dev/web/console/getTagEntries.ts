import {
  assessScaffold,
  isUseProhibited,
  RETIREMENT_REASON_LABELS,
  SCAFFOLD_CATEGORIES,
  type Snapshot,
  sortNaturally,
  STATUS_LABELS,
  type Tag,
} from '@putlog/domain';

export interface TagEntry extends Tag {
  title: string;
  caption: string;
  badge: { label: string; tone: 'neutral' | 'danger' | 'warning' | 'success' };
}

/** Lists the company's tags, those on the most urgent scaffolds first. */
export function getTagEntries(
  { company, projects, scaffolds, tags }: Snapshot,
  now: number,
): TagEntry[] {
  const scaffoldsById = new Map(scaffolds.map((scaffold) => [scaffold.id, scaffold]));
  const projectNamesById = new Map(projects.map(({ id, name }) => [id, name]));
  const context = { now, reminderHours: company.reminderHours, isClockUnreliable: false };

  const entries = tags.map((tag): TagEntry & { rank: number } => {
    const scaffold = scaffoldsById.get(tag.scaffoldId ?? '');
    const title = scaffold?.ref ?? (tag.retirement ? 'Old tag' : 'Spare tag');
    const caption = projectNamesById.get(scaffold?.projectId ?? '') ?? 'Not on a scaffold';
    if (!scaffold || tag.retirement) {
      const label = tag.retirement ? RETIREMENT_REASON_LABELS[tag.retirement.reason] : 'Ready';
      return { ...tag, title, caption, badge: { label, tone: 'neutral' }, rank: 0 };
    }
    const { status, category } = assessScaffold(scaffold, context);
    const badge: TagEntry['badge'] =
      category === 'expiring'
        ? { label: 'Expiring', tone: 'warning' }
        : { label: STATUS_LABELS[status], tone: isUseProhibited(status) ? 'danger' : 'success' };
    return { ...tag, title, caption, badge, rank: SCAFFOLD_CATEGORIES.indexOf(category) };
  });
  return sortNaturally(entries, ({ title, code }) => `${title} ${code}`).sort(
    (first, second) => first.rank - second.rank,
  );
}
