import {
  type CreateProjectRequest,
  type Project,
  projectSchema,
  type UpdateProjectRequest,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';

export const projectRequests = {
  getProject(projectId: string): ApiRequest<Project> {
    return { url: `/projects/${projectId}`, schema: projectSchema };
  },
  createProject(data: CreateProjectRequest): ApiRequest<Project> {
    return { url: '/projects', method: 'POST', data, schema: projectSchema };
  },
  updateProject(projectId: string, data: UpdateProjectRequest): ApiRequest<Project> {
    return { url: `/projects/${projectId}`, method: 'PATCH', data, schema: projectSchema };
  },
};
