import { parseTagCode, type Scaffold, type Tag } from '@putlog/domain';
import { projectRequests } from '../../services/api/projectRequests';
import { scaffoldRequests } from '../../services/api/scaffoldRequests';
import { tagRequests } from '../../services/api/tagRequests';
import { isConnectionFailure, toFailure } from '../../services/errors';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { selectProject } from './projectSelectors';
import { refreshSnapshot } from './refreshSnapshot';
import { type ChangedRows, recordChange } from './snapshotPersistence';
import { selectConfirmedScaffold, selectTag } from './snapshotSelectors';

type TagLookupResult = { outcome: 'found'; tag: Tag } | { outcome: 'notRecognised' | 'offline' };

/** Returns `scaffold`, with its project if the store lacks it, or null when the store is current. */
function fetchNewerRows(scaffold: Scaffold): AsyncAppThunk<ChangedRows | null> {
  return async (_dispatch, getState, { httpClient }) => {
    const known = selectConfirmedScaffold(getState(), scaffold.id);
    if (known && known.version >= scaffold.version) return null;
    if (selectProject(getState(), scaffold.projectId)) return { scaffold };
    const project = await httpClient.requestBody(projectRequests.getProject(scaffold.projectId));
    return { scaffold, project };
  };
}

export function recheckScaffold(scaffoldId: string): AsyncAppThunk<Scaffold> {
  return async (dispatch, _getState, { httpClient }) => {
    const scaffold = await httpClient.requestBody(scaffoldRequests.getScaffold(scaffoldId));
    const rows = await dispatch(fetchNewerRows(scaffold));
    if (rows) await dispatch(recordChange(rows));
    return scaffold;
  };
}

function recheckTag(code: string): AsyncAppThunk<Tag> {
  return async (dispatch, getState, { httpClient }) => {
    const cachedTag = selectTag(getState(), code);
    const { scaffold, ...tag } = await httpClient.requestBody(tagRequests.getTag(code));
    const rows = scaffold && (await dispatch(fetchNewerRows(scaffold)));
    // A tag that changed in the store during the request can be newer than this response.
    const isCorrection =
      selectTag(getState(), code) === cachedTag &&
      (cachedTag?.state !== tag.state || cachedTag.scaffoldId !== tag.scaffoldId);
    if (rows || isCorrection) {
      await dispatch(recordChange({ ...rows, tags: isCorrection ? [tag] : [] }));
    }
    // The scaffold that has lost this tag has changed too.
    if (isCorrection && cachedTag?.state === 'linked') void dispatch(refreshSnapshot());
    return tag;
  };
}

/** Resolves from the cache at once and rechecks in the background. A cache miss asks the server. */
export function lookUpTag(input: string): AsyncAppThunk<TagLookupResult> {
  return async (dispatch, getState) => {
    const code = parseTagCode(input);
    if (!code) return { outcome: 'notRecognised' };
    const cachedTag = selectTag(getState(), code);
    if (cachedTag) {
      // A later task, so that sending the request does not delay the scaffold's render.
      setTimeout(() => void dispatch(recheckTag(code)).catch(ignoreFailure));
      return { outcome: 'found', tag: cachedTag };
    }
    try {
      return { outcome: 'found', tag: await dispatch(recheckTag(code)) };
    } catch (error) {
      if (toFailure(error).code === 'TAG_NOT_FOUND') return { outcome: 'notRecognised' };
      if (isConnectionFailure(error)) return { outcome: 'offline' };
      throw error;
    }
  };
}
