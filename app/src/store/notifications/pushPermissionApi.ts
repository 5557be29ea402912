import type { NotificationPermissionState } from '../../platform/notifications';
import { baseApi } from '../../services/api/baseApi';
import type { ThunkDependencies } from '../AppThunk';

/** Caches the device's notification permission, so that every component sees a change. */
export const pushPermissionApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['PushPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPushPermission: build.query<NotificationPermissionState, undefined>({
        queryFn: async (_argument, { extra }) => ({
          data: await (extra as ThunkDependencies).pushGateway.permissionState(),
        }),
        providesTags: ['PushPermission'],
      }),
    }),
  });

export const { useGetPushPermissionQuery } = pushPermissionApi;
