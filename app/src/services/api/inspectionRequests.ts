import {
  type Inspection,
  type InspectionAcknowledgement,
  inspectionAcknowledgementSchema,
  type InspectionRequest,
  inspectionSchema,
  photoAcknowledgementSchema,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';

/** On Android the timeout covers the whole upload. */
const PHOTO_UPLOAD_TIMEOUT_MS = 180_000;

/** An acknowledgement is valid only when it names the id that was sent. */
export const inspectionRequests = {
  getInspection(inspectionId: string): ApiRequest<Inspection> {
    return { url: `/inspections/${encodeURIComponent(inspectionId)}`, schema: inspectionSchema };
  },
  createInspection(data: InspectionRequest): ApiRequest<InspectionAcknowledgement> {
    const schema = inspectionAcknowledgementSchema.refine(({ id }) => id === data.id);
    return { url: '/inspections', method: 'POST', data, schema };
  },
  uploadPhoto(inspectionId: string, photoId: string, data: FormData): ApiRequest {
    return {
      url: `/inspections/${inspectionId}/photos`,
      method: 'POST',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: PHOTO_UPLOAD_TIMEOUT_MS,
      schema: photoAcknowledgementSchema.refine(({ id }) => id === photoId),
    };
  },
};
