import * as z from 'zod';
import type { PlatformServices } from '../../platform/PlatformServices';
import { defineRecordFormat } from '../sync/storedRecord';

const STORAGE_KEY = 'announcementLog';

const announcementLogSchema = z.object({
  /** The latest notifications that this device has processed; null before the first poll. */
  notificationIds: z.array(z.string()).nullable(),
  /** `triggerAt` is device time, by which the system fires the reminder. */
  reminders: z.array(z.object({ triggerAt: z.number(), dueKeys: z.array(z.string()) })),
});
type AnnouncementLog = z.infer<typeof announcementLogSchema>;

const logFormat = defineRecordFormat(1, announcementLogSchema);

export const EMPTY_ANNOUNCEMENT_LOG: AnnouncementLog = { notificationIds: null, reminders: [] };

/** Runs `update` in one app instance at a time and persists the fields that it returns. */
export function updateAnnouncementLog(
  { keyValueStore, instanceCoordinator }: PlatformServices,
  update: (log: AnnouncementLog) => Promise<Partial<AnnouncementLog>>,
): Promise<void> {
  return instanceCoordinator.runExclusive(STORAGE_KEY, async () => {
    const log = (await logFormat.readRecord(keyValueStore, STORAGE_KEY)) ?? EMPTY_ANNOUNCEMENT_LOG;
    await logFormat.writeRecord(keyValueStore, STORAGE_KEY, { ...log, ...(await update(log)) });
  });
}
