import type { NotificationPage } from '@putlog/domain';
import {
  announceNotifications,
  clearDeviceNotifications,
  scheduleReminders,
} from '../../services/notifications/deviceNotifications';
import type { ReminderSource } from '../../services/notifications/planReminders';
import type { AppThunk, AsyncAppThunk } from '../AppThunk';
import { selectIsClockUnreliable, selectNow } from '../clock/clockSlice';
import { tickClock } from '../clock/clockThunks';
import { selectTimeContext } from '../clock/timeSelectors';
import { ignoreFailure } from '../ignoreFailure';
import { selectUser, selectUserId } from '../session/sessionSelectors';
import { updateUser } from '../snapshot/onlineWrites';
import { pushPermissionApi } from './pushPermissionApi';

// The background thunks ignore failures: each runs again on the next change, and the Alerts screen
// and the Dashboard show the same information without them.

export function requestPushPermission(): AsyncAppThunk {
  return async (dispatch, _getState, { pushGateway }) => {
    await pushGateway.register();
    dispatch(pushPermissionApi.util.invalidateTags(['PushPermission']));
  };
}

/** Shows no prompt when the permission is already granted. */
export function storePushEndpoint(): AppThunk {
  return (dispatch, _getState, { pushGateway }) => {
    pushGateway
      .register()
      .then((pushEndpoint) => dispatch(updateUser({ pushEndpoint })))
      .catch(ignoreFailure);
  };
}

export function announceNewNotifications(page: NotificationPage, isPermitted: boolean): AppThunk {
  return (_dispatch, getState, services) => {
    const isEnabled =
      isPermitted && selectUser(getState())?.notificationPreferences.channels.push === true;
    announceNotifications(services, page, { ...selectTimeContext(getState()), isEnabled }).catch(
      ignoreFailure,
    );
  };
}

export function updateReminders(source: ReminderSource): AppThunk {
  return (dispatch, getState, services) => {
    dispatch(tickClock());
    if (selectIsClockUnreliable(getState())) return;
    scheduleReminders(services, source, selectNow(getState())).catch(ignoreFailure);
  };
}

/** Android also unmounts the app when its activity closes, and reminders must outlive that. */
export function clearNotificationsIfSignedOut(userId: string | null): AppThunk {
  return (_dispatch, getState, services) => {
    if (selectUserId(getState()) !== userId)
      clearDeviceNotifications(services).catch(ignoreFailure);
  };
}
