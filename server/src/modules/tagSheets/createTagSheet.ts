import { getTagSheetMetadata, type TagSheetQuery } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { companies } from '../../database/schema/accounts';
import { tags } from '../../database/schema/tags';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { Download } from '../downloads/sendDownload';
import { renderTagSheet } from './renderTagSheet';

/**
 * A linked tag is printed only when `code` names it: a copy among unassigned labels could be
 * attached to another scaffold, which would then show the first scaffold's status.
 */
export async function createTagSheet(
  { database }: Pick<ServerDependencies, 'database'>,
  companyId: string,
  query: TagSheetQuery,
): Promise<Download & { labelCount: number }> {
  const { batchId, code, paperSize } = query;
  const rows = await database
    .select({ code: tags.code, state: tags.state, companyName: companies.name })
    .from(tags)
    .innerJoin(companies, eq(companies.id, tags.companyId))
    .where(
      and(
        eq(tags.companyId, companyId),
        code ? eq(tags.code, code) : eq(tags.state, 'unassigned'),
        batchId ? eq(tags.batchId, batchId) : undefined,
      ),
    )
    .orderBy(tags.code);
  const [firstTag] = rows;
  if (!firstTag) {
    throw new ApiError(
      'TAG_NOT_FOUND',
      `no printable tag matches ${JSON.stringify({ batchId, code })}`,
    );
  }
  if (firstTag.state === 'retired')
    throw new ApiError('TAG_RETIRED', `tag ${firstTag.code} is retired`);

  const { companyName } = firstTag;
  const codes = rows.map((tag) => tag.code);
  return {
    ...getTagSheetMetadata(query),
    content: renderTagSheet({ companyName, codes, paperSize }),
    labelCount: codes.length,
  };
}
