import { type AxiosAdapter, AxiosError } from 'axios';
import type { FakeConnectivity } from './device';

/** Wraps `httpAdapter` so that requests fail as network errors while `connectivity` is off. */
export function createFakeNetworkAdapter(
  httpAdapter: AxiosAdapter,
  connectivity: FakeConnectivity,
): AxiosAdapter {
  return (config) =>
    connectivity.isConnected()
      ? httpAdapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}
