import { idSchema, type Page, type PageQuery, sortNaturally } from '@putlog/domain';
import * as z from 'zod';

const cursorSchema = z.object({ cursor: idSchema.optional() });

interface PageSource<Item> {
  /** Every matching row in id order, and the row `cursorId` even if it no longer matches. */
  selectSortKeys: (cursorId: string | undefined) => Promise<{ id: string; text: string }[]>;
  selectItems: (ids: string[]) => Promise<Item[]>;
}

/** Pages in the order of `sortNaturally`, which no portable SQL collation gives. */
export async function getNaturallySortedPage<Item extends { id: string }>(
  query: PageQuery,
  { selectSortKeys, selectItems }: PageSource<Item>,
): Promise<Page<Item>> {
  const { cursor } = cursorSchema.parse(query);
  const sortedIds = sortNaturally(await selectSortKeys(cursor), ({ text }) => text).map(
    ({ id }) => id,
  );
  const remainingIds = cursor ? sortedIds.slice(sortedIds.indexOf(cursor) + 1) : sortedIds;
  const pageIds = remainingIds.slice(0, query.limit);
  const items = await selectItems(pageIds);
  return {
    items: items.sort((left, right) => pageIds.indexOf(left.id) - pageIds.indexOf(right.id)),
    nextCursor: remainingIds.length > query.limit ? (pageIds.at(-1) ?? null) : null,
  };
}
