import { useState } from 'react';

const RECYCLED_ROW_COUNT = 30;

/**
 * Returns React keys under which a change of `query` updates the first rows in place, instead of
 * replacing them. Until its next change each key stays with its item, so that a refresh never puts
 * another item in a pressed or focused row.
 */
export function useRecycledKeys<Item>(
  items: readonly Item[],
  getId: (item: Item) => string,
  query: string | undefined,
): (item: Item) => string {
  const createAssignment = (): { query: string | undefined; ids: string[] } => ({
    query,
    ids: items.slice(0, RECYCLED_ROW_COUNT).map(getId),
  });
  const [assignment, setAssignment] = useState(createAssignment);
  if (assignment.query !== query) setAssignment(createAssignment());
  return (item) => {
    const index = assignment.ids.indexOf(getId(item));
    return index === -1 ? getId(item) : `row ${index}`;
  };
}
