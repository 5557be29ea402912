import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { PaperSize } from '@putlog/domain';
import type { ServerDependencies } from '../../dependencies';
import { createTagSheet } from '../tagSheets/createTagSheet';
import { getTagOrder } from './tagOrderQueries';

interface TagOrderSheetRequest {
  orderId: string;
  outputPath: string;
  paperSize: PaperSize;
}

/** Writes a label for each of the order's unassigned tags, and returns the label count. */
export async function writeTagOrderSheet(
  { database }: Pick<ServerDependencies, 'database'>,
  { orderId, outputPath, paperSize }: TagOrderSheetRequest,
): Promise<number> {
  const { companyId, batchId } = await getTagOrder(database, orderId);
  const { content, labelCount } = await createTagSheet({ database }, companyId, {
    batchId,
    paperSize,
  });
  await pipeline(content, createWriteStream(outputPath));
  return labelCount;
}
