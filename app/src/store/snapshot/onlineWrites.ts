import type {
  Company,
  CreateProjectRequest,
  CreateScaffoldRequest,
  Project,
  ReplaceTagRequest,
  Scaffold,
  Tag,
  TagBatch,
  UpdateCompanyRequest,
  UpdateProjectRequest,
  UpdateScaffoldRequest,
  UpdateUserRequest,
  User,
} from '@putlog/domain';
import { accountRequests } from '../../services/api/accountRequests';
import { dismantledScaffoldsApi } from '../../services/api/dismantledScaffoldsApi';
import type { ApiRequest } from '../../services/api/httpClient';
import { projectRequests } from '../../services/api/projectRequests';
import { scaffoldRequests } from '../../services/api/scaffoldRequests';
import { tagRequests } from '../../services/api/tagRequests';
import type { AsyncAppThunk } from '../AppThunk';
import { refreshSnapshot } from './refreshSnapshot';
import { type ChangedRows, recordChange } from './snapshotPersistence';
import { getLinkedTags, selectConfirmedScaffold } from './snapshotSelectors';

function sendWrite<Body>(
  request: ApiRequest<Body>,
  getChangedRows: (body: Body) => ChangedRows,
): AsyncAppThunk<Body> {
  return async (dispatch, _getState, { httpClient }) => {
    try {
      const body = await httpClient.requestBody(request);
      await dispatch(recordChange(getChangedRows(body)));
      return body;
    } catch (error) {
      // A refusal suggests an outdated snapshot, and a lost response can hide a committed write.
      void dispatch(refreshSnapshot());
      throw error;
    }
  };
}

export function createProject(request: CreateProjectRequest): AsyncAppThunk<Project> {
  return sendWrite(projectRequests.createProject(request), (project) => ({ project }));
}

export function updateProject(
  projectId: string,
  request: UpdateProjectRequest,
): AsyncAppThunk<Project> {
  return sendWrite(projectRequests.updateProject(projectId, request), (project) => ({ project }));
}

export function createScaffold(request: CreateScaffoldRequest): AsyncAppThunk<Scaffold> {
  return sendWrite(scaffoldRequests.createScaffold(request), (scaffold) => ({
    scaffold,
    tags: getLinkedTags(scaffold),
  }));
}

export function updateScaffold(
  scaffoldId: string,
  request: UpdateScaffoldRequest,
): AsyncAppThunk<Scaffold> {
  return sendWrite(scaffoldRequests.updateScaffold(scaffoldId, request), (scaffold) => ({
    scaffold,
  }));
}

export function dismantleScaffold(scaffoldId: string): AsyncAppThunk<Scaffold> {
  return async (dispatch, getState) => {
    const code = selectConfirmedScaffold(getState(), scaffoldId)?.currentTagCode;
    const tags: Tag[] = code
      ? [{ code, state: 'unassigned', scaffoldId: null, retirement: null }]
      : [];
    const dismantledScaffold = await dispatch(
      sendWrite(scaffoldRequests.dismantleScaffold(scaffoldId), (scaffold) => ({ scaffold, tags })),
    );
    dispatch(dismantledScaffoldsApi.util.invalidateTags(['DismantledScaffolds']));
    return dismantledScaffold;
  };
}

export function replaceTag(request: ReplaceTagRequest): AsyncAppThunk<Scaffold> {
  return (dispatch, getState) => {
    const { scaffoldId, reason } = request;
    const code = selectConfirmedScaffold(getState(), scaffoldId)?.currentTagCode;
    const getRetiredTags = ({ tagLinkedAt: retiredAt }: Scaffold): Tag[] =>
      code && retiredAt && reason !== 'new'
        ? [{ code, state: 'retired', scaffoldId, retirement: { retiredAt, reason } }]
        : [];
    return dispatch(
      sendWrite(tagRequests.replaceTag(request), (scaffold) => ({
        scaffold,
        tags: [...getRetiredTags(scaffold), ...getLinkedTags(scaffold)],
      })),
    );
  };
}

export function createTagBatch(quantity: number): AsyncAppThunk<TagBatch> {
  return sendWrite(tagRequests.createTagBatch(quantity), ({ tags }) => ({ tags }));
}

export function updateUser(request: UpdateUserRequest): AsyncAppThunk<User> {
  return sendWrite(accountRequests.updateUser(request), (user) => ({ user }));
}

export function updateCompany(request: UpdateCompanyRequest): AsyncAppThunk<Company> {
  return sendWrite(accountRequests.updateCompany(request), (company) => ({ company }));
}
