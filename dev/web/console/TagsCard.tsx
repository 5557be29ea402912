import {
  createSearchMatcher,
  formatTagCode,
  normalizeSearchText,
  type Snapshot,
  type TagState,
} from '@putlog/domain';
import { type ReactElement, useState } from 'react';
import { Card } from './Card';
import { getTagEntries } from './getTagEntries';
import { TagButton } from './TagButton';

const MAX_LISTED_TAG_COUNT = 100;
const UNKNOWN_TAG_CODE = '0000000000';
const FILTERS: [TagState, string][] = [
  ['linked', 'Linked'],
  ['unassigned', 'Spare'],
  ['retired', 'Retired'],
];

interface TagsCardProps {
  snapshot: Snapshot | null;
  now: number;
  onScan: (code: string) => void;
}

export function TagsCard({ snapshot, now, onScan }: TagsCardProps): ReactElement {
  const [selectedState, setSelectedState] = useState<TagState | null>(null);
  const [query, setQuery] = useState('');

  if (!snapshot) {
    return (
      <Card title="Try Putlog without a camera">
        <ol className="steps">
          <li>
            <strong>Sign in on the phone</strong> Use a demo login, or sign up as a new company.
          </li>
          <li>
            <strong>Click a tag to scan it</strong> The company’s tags appear here.
          </li>
          <li>
            <strong>Record an inspection</strong> The phone’s camera supplies sample photos.
          </li>
          <li>
            <strong>Lose the signal</strong> Use the switch at the top of the phone, inspect again,
            then switch it back.
          </li>
          <li>
            <strong>Skip ahead</strong> Move the clock and run the hourly job to get alerts and
            emails. After 14 days the trial ends.
          </li>
        </ol>
      </Card>
    );
  }

  const entries = getTagEntries(snapshot, now);
  const getEntries = (state: TagState): typeof entries =>
    entries.filter((entry) => entry.state === state);
  const activeState = selectedState ?? (getEntries('linked').length > 0 ? 'linked' : 'unassigned');
  const matchesQuery = createSearchMatcher(query);
  const matches = getEntries(activeState).filter(({ title, caption, code }) =>
    matchesQuery(normalizeSearchText(`${title} ${caption} ${formatTagCode(code)}`)),
  );

  return (
    <Card title="Tags" caption={`${snapshot.company.name} · click a tag to scan it`}>
      <div className="tag-filters">
        {FILTERS.map(([state, label]) => (
          <button
            key={state}
            className="chip"
            aria-pressed={state === activeState}
            onClick={() => setSelectedState(state)}
          >
            {label} <span>{getEntries(state).length}</span>
          </button>
        ))}
        <input
          type="search"
          aria-label="Find a tag"
          placeholder="Find a tag"
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
      </div>
      <div className="tag-grid">
        {matches.slice(0, MAX_LISTED_TAG_COUNT).map((entry) => (
          <TagButton key={entry.code} entry={entry} onScan={onScan} />
        ))}
        {matches.length === 0 && <p className="empty-state">No tags match.</p>}
        {matches.length > MAX_LISTED_TAG_COUNT && (
          <p className="empty-state">Search to find the rest.</p>
        )}
      </div>
      <button className="button" onClick={() => onScan(UNKNOWN_TAG_CODE)}>
        Scan an unknown tag
      </button>
    </Card>
  );
}
