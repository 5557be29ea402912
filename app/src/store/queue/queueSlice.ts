import { createSlice, original, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { QueueItem } from '../../services/sync/queueItem';
import type { StoredQueue } from '../../services/sync/queueStorage';
import { resetUserData } from '../session/sessionSlice';

const MAX_UPLOADED_ITEM_COUNT = 100;

interface QueueState extends StoredQueue {
  /** Items that have left the queue. History shows them until a fetched page includes them. */
  uploadedItems: QueueItem[];
  /** The inspection whose own request, or one of whose photos, this instance is sending. */
  activeInspectionId: string | null;
  /** Consecutive runs that ended with a transient failure. It sets the backoff delay. */
  failedRunCount: number;
}

const initialState: QueueState = {
  items: [],
  unreadableCount: 0,
  uploadedItems: [],
  activeInspectionId: null,
  failedRunCount: 0,
};

function replaceItems(state: QueueState, items: QueueItem[]): void {
  const ids = new Set(items.map(({ request }) => request.id));
  const removedItems = state.items.filter(({ request }) => !ids.has(request.id));
  state.uploadedItems.push(...removedItems);
  state.uploadedItems.splice(0, state.uploadedItems.length - MAX_UPLOADED_ITEM_COUNT);
  state.items = items;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    setQueue(state, { payload }: PayloadAction<StoredQueue>) {
      replaceItems(state, copyWithStructuralSharing(original(state.items), payload.items));
      state.unreadableCount = payload.unreadableCount;
    },
    // Subscribers are notified in the next frame, so that a save causes one render.
    setQueueItem: {
      prepare: prepareAutoBatched<QueueItem>(),
      reducer({ items }, { payload: item }: PayloadAction<QueueItem>) {
        const index = items.findIndex(({ request }) => request.id === item.request.id);
        items[index === -1 ? items.length : index] = item;
      },
    },
    removeQueueItem(state, { payload: inspectionId }: PayloadAction<string>) {
      replaceItems(
        state,
        state.items.filter(({ request }) => request.id !== inspectionId),
      );
    },
    startUpload(state, { payload: inspectionId }: PayloadAction<string>) {
      state.activeInspectionId = inspectionId;
    },
    finishQueueRun(state, { payload }: PayloadAction<{ needsRetry: boolean }>) {
      state.activeInspectionId = null;
      state.failedRunCount = payload.needsRetry ? state.failedRunCount + 1 : 0;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(resetUserData, () => initialState);
  },
});

export const { setQueue, setQueueItem, removeQueueItem, startUpload, finishQueueRun } =
  queueSlice.actions;
