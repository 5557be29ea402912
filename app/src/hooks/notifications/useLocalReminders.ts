import type { ScaffoldNotification } from '@putlog/domain';
import { useEffect } from 'react';
import {
  selectCompany,
  selectProjects,
  selectScaffoldsByDueTime,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { updateReminders } from '../../store/notifications/notificationThunks';
import { usePlatformServices } from '../usePlatformServices';

/** Keeps the planning out of the render that follows a save or a sync. */
const DEBOUNCE_DELAY_MS = 300;

/** Synchronises the device's scheduled reminders with the cached due times. */
export function useLocalReminders(
  isPermitted: boolean,
  sentNotifications: ScaffoldNotification[] | undefined,
): void {
  const dispatch = useAppDispatch();
  const isEnabled = usePlatformServices().pushGateway.scheduleNotifications !== null && isPermitted;
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const projects = useAppSelector((state) => isEnabled && selectProjects(state));
  const scaffolds = useAppSelector((state) => isEnabled && selectScaffoldsByDueTime(state));

  useEffect(() => {
    if (!user || !company || !projects || !scaffolds) return;
    const source = {
      user,
      company,
      projects,
      scaffolds,
      sentNotifications: sentNotifications ?? [],
    };
    const timer = setTimeout(() => dispatch(updateReminders(source)), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, user, company, projects, scaffolds, sentNotifications]);
}
