import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { PaperSize } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { tags } from '../../database/schema/tags';
import type { ServerDependencies } from '../../dependencies';
import { renderTagSheet } from '../tagSheets/renderTagSheet';
import { getTagOrder } from './tagOrderQueries';

interface TagOrderSheetRequest {
  orderId: string;
  outputPath: string;
  paperSize: PaperSize;
}

/** Omits linked and retired tags, so that no code labels two scaffolds. Returns the label count. */
export async function writeTagOrderSheet(
  { database }: Pick<ServerDependencies, 'database'>,
  { orderId, outputPath, paperSize }: TagOrderSheetRequest,
): Promise<number> {
  const { batchId, companyName } = await getTagOrder(database, orderId);
  const rows = await database
    .select({ code: tags.code })
    .from(tags)
    .where(and(eq(tags.batchId, batchId), eq(tags.state, 'unassigned')))
    .orderBy(tags.code);
  if (rows.length === 0) throw new Error(`tag order ${orderId} has no unassigned tags`);

  const codes = rows.map(({ code }) => code);
  await pipeline(renderTagSheet({ companyName, codes, paperSize }), createWriteStream(outputPath));
  return codes.length;
}
