import {
  type ReplaceTagRequest,
  type Scaffold,
  scaffoldSchema,
  type TagBatch,
  tagBatchSchema,
  type TagLookup,
  tagLookupSchema,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';

export const tagRequests = {
  getTag(code: string): ApiRequest<TagLookup> {
    return { url: `/tags/${code}`, schema: tagLookupSchema };
  },
  replaceTag(data: ReplaceTagRequest): ApiRequest<Scaffold> {
    return { url: '/tags/replace', method: 'POST', data, schema: scaffoldSchema };
  },
  createTagBatch(quantity: number): ApiRequest<TagBatch> {
    return { url: '/tag-batches', method: 'POST', data: { quantity }, schema: tagBatchSchema };
  },
};
