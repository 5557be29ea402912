export { useGetDismantledScaffoldsInfiniteQuery } from '../services/api/dismantledScaffoldsApi';
export { getErrorMessage, isConnectionFailure, toFailure } from '../services/errors';
export type { Failure, FailureCode } from '../services/failure';
export type { Appearance } from '../services/sync/deviceRecords';
export type { Draft, DraftValues } from '../services/sync/draftStorage';
export {
  getRejectionCode,
  isDismissible,
  isUnsentUnsafeResult,
  type QueueItem,
} from '../services/sync/queueItem';
export { selectNow } from './clock/clockSlice';
export {
  selectAssessmentContext,
  selectIsDataStale,
  selectLastSyncedAt,
  selectTimeContext,
} from './clock/timeSelectors';
export { selectIsOnline } from './connection/connectionSlice';
export { createAppStore } from './createAppStore';
export { selectDraft, selectResumableDrafts } from './drafts/draftSelectors';
export {
  captureDraftPhotos,
  discardDraft,
  openDraft,
  removeDraftPhoto,
  updateDraft,
} from './drafts/draftThunks';
export { selectHasOutdatedResult } from './drafts/resultContext';
export { saveInspection } from './drafts/saveInspection';
export { useInspection } from './history/useInspection';
export { type ScaffoldHistoryEntry, useScaffoldHistory } from './history/useScaffoldHistory';
export { useAppDispatch, useAppSelector } from './hooks';
export { selectAppearance } from './preferences/preferencesSlice';
export { markJobTitleAsked, setAppearance } from './preferences/preferenceThunks';
export { dismissQueueItem, retryQueueItem, syncNow } from './queue/queueCommands';
export {
  selectActiveInspectionId,
  selectHasUnsentUnsafeResult,
  selectQueueCounts,
  selectQueueItems,
} from './queue/queueSelectors';
export type { RootState } from './rootReducer';
export {
  type ScaffoldCounts,
  selectProjectScaffoldCounts,
  selectScaffoldCounts,
  selectScaffoldCountsByProject,
} from './scaffolds/scaffoldCountSelectors';
export {
  type ScaffoldItem,
  selectProjectScaffoldItems,
  selectScaffoldItem,
  selectScaffoldItems,
} from './scaffolds/scaffoldItemSelectors';
export { selectMatchingScaffoldItems } from './scaffolds/scaffoldSearchSelectors';
export { selectScaffold, selectScaffoldsByDueTime } from './scaffolds/scaffoldSelectors';
export { useScaffoldRecheck } from './scaffolds/useScaffoldRecheck';
export {
  acceptInvite,
  getAuthorizationHeaders,
  signIn,
  signOut,
  signUp,
} from './session/authThunks';
export {
  selectCompany,
  selectIsManager,
  selectUser,
  selectUserId,
  selectWasJobTitleAsked,
  selectWriteAccess,
} from './session/sessionSelectors';
export { selectSession } from './session/sessionSlice';
export { adoptSession, restoreSession } from './session/startSession';
export { lookUpTag } from './snapshot/lookups';
export {
  createProject,
  createScaffold,
  createTagBatch,
  dismantleScaffold,
  replaceTag,
  updateCompany,
  updateProject,
  updateScaffold,
  updateUser,
} from './snapshot/onlineWrites';
export {
  selectActiveProjects,
  selectMatchingProjects,
  selectProject,
  selectProjects,
} from './snapshot/projectSelectors';
export { refreshSnapshot } from './snapshot/refreshSnapshot';
export {
  selectHasSnapshot,
  selectRefreshFailure,
  selectTag,
  selectTags,
  selectUnassignedTagCount,
} from './snapshot/snapshotSelectors';
