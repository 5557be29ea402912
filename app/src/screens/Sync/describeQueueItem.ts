import { formatCount, joinPhrases } from '@putlog/domain';
import { PENDING_SYNC_BADGE } from '../../components/status/statusAppearance';
import type { BannerProps } from '../../components/ui/Banner';
import {
  getErrorMessage,
  getRejectionCode,
  isConnectionFailure,
  type QueueItem,
} from '../../store';

const REJECTED_INSPECTION_INSTRUCTION =
  'Choose Retry. If that fails, record a new inspection and tell the office. This one stays on this device.';
const REJECTED_PHOTO_INSTRUCTION = 'Choose Retry. If that fails, skip the unsent photos.';

/** Returns the upload progress of `item`, with the reason for a rejection or a pause. */
export function describeQueueItem(item: QueueItem, isSending: boolean): BannerProps {
  const { state, photos } = item;
  const sentPhotoCount = photos.filter((photo) => photo.state === 'acknowledged').length;
  const partialProgress =
    state === 'acknowledged' &&
    joinPhrases(['Inspection sent', `${sentPhotoCount} of ${formatCount(photos.length, 'photo')}`]);

  const safeResultNote =
    state !== 'acknowledged' && item.request.result === 'safe'
      ? 'This Safe result does not count until it is sent.'
      : undefined;

  const rejectionCode = getRejectionCode(item);
  if (rejectionCode) {
    const instruction =
      state === 'acknowledged' ? REJECTED_PHOTO_INSTRUCTION : REJECTED_INSPECTION_INSTRUCTION;
    const message = [getErrorMessage({ code: rejectionCode }), safeResultNote, instruction]
      .filter(Boolean)
      .join(' ');
    return { tone: 'danger', title: partialProgress || 'Not sent', message };
  }
  if (state === 'paused') {
    return {
      icon: 'pause-circle',
      title: joinPhrases(['Paused', 'Subscription needed']),
      message: safeResultNote,
    };
  }
  const code = [item, ...photos].find(({ failureCode }) => failureCode)?.failureCode;
  return {
    icon: 'cloud-upload',
    title: partialProgress || (isSending ? 'Sending' : PENDING_SYNC_BADGE.label),
    message: code && !isConnectionFailure({ code }) ? getErrorMessage({ code }) : undefined,
  };
}
