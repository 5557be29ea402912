import type { Snapshot } from '@putlog/domain';
import axios from 'axios';
import type { DevServerState } from '../../server/consoleRoutes';
import { createFrameTokenStore } from '../frame/frameControls';

export interface ConsoleState extends DevServerState {
  /** The data of the user who is signed in on the phone frame. */
  snapshot: Snapshot | null;
}

const frameTokenStore = createFrameTokenStore();

async function fetchSnapshot(): Promise<Snapshot | null> {
  const refreshToken = await frameTokenStore.readRefreshToken();
  if (!refreshToken) return null;
  const { status, data } = await axios.post<{ accessToken: string }>(
    '/api/auth/refresh',
    { refreshToken },
    { validateStatus: null },
  );
  if (status !== 200) return null;
  const headers = { authorization: `Bearer ${data.accessToken}` };
  return (await axios.get<Snapshot>('/api/sync/tags', { headers })).data;
}

export async function fetchConsoleState(): Promise<ConsoleState> {
  const [{ data }, snapshot] = await Promise.all([
    axios.get<DevServerState>('/dev/state'),
    fetchSnapshot(),
  ]);
  return { ...data, snapshot };
}

export async function advanceServerClock(durationMs: number): Promise<void> {
  await axios.post('/dev/clock', { durationMs });
}

export async function runHourlyJob(): Promise<void> {
  await axios.post('/dev/hourly-job', {});
}
